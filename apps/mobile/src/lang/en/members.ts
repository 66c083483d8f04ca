export const members = {
  invite: 'Invite member',
  sendInvitation: 'Send invitation',
  invitationSent: (email: string) => `An invitation is on its way to ${email}.`,
  invited: 'Invited',
  expired: 'Invitation expired',
  expiredAdvice: 'Their link has expired. Send the invitation again to give them a new one.',
  yourNewRole: (role: string) => `Your role is now ${role}.`,
  you: (name: string) => `${name} (you)`,
  role: 'Role',
  abilities: {
    admin: 'Manages members and stamps, sends and signs',
    sender: 'Registers signers, sends and signs',
    signer: 'Signs the documents addressed to them',
    viewer: 'Reads documents and their status'
  },
  saveRole: 'Change role',
  resend: 'Send the invitation again',
  remove: 'Remove from company',
  removeQuestion: (name: string) => `Remove ${name}?`,
  removeActive:
    'They lose access at once and their certificate is revoked. What they have already signed stays valid.',
  removeSelf:
    'You lose access at once and your certificate is revoked. Only another admin can invite you back.',
  demoteQuestion: (name: string, role: string) => `Change ${name} to ${role}?`,
  demoteOther: 'The new role applies at once.',
  demoteSelf:
    'You will no longer manage members or stamps. Only another admin can make you an admin again.',
  documents: {
    waiting: (count: number) =>
      count === 1 ? '1 document waits on this member' : `${count} documents wait on this member`,
    heldUp: 'Signing is held up until the sender replaces them. Senders are told by email.',
    stillSigns: 'They can still sign.',
    sent: (count: number) =>
      count === 1
        ? '1 open document was sent by them'
        : `${count} open documents were sent by them`,
    adminsTakeOver: 'Signing goes on, and admins take over from the sender.',
    stillManages: 'They remain the sender.',
    none: 'No open document waits on this member or was sent by them.'
  },
  removeInvited: 'Their invitation link will stop working.'
};
