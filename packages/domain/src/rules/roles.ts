export const ROLES = ['admin', 'sender', 'signer', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const HOLDERS = {
  manageMembers: ['admin'],
  manageQuota: ['admin'],
  reviewIdentities: ['admin'],
  sendDocuments: ['admin', 'sender'],
  registerSigners: ['admin', 'sender'],
  sign: ['admin', 'sender', 'signer'],
  seeAllSigners: ['admin', 'sender', 'viewer'],
  /** Besides those that they sent or sign, which everyone sees. */
  seeOthersDocuments: ['admin', 'viewer'],
  seeOthersConfidential: ['admin'],
  /** For a sender who has left or can no longer send. */
  standIn: ['admin']
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof HOLDERS;

export function can(role: Role, permission: Permission): boolean {
  const holders: Role[] = HOLDERS[permission];
  return holders.includes(role);
}
