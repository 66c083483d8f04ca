export const members = {
  invite: 'Invite member',
  sendInvitation: 'Send invitation',
  invitationSent: (email: string) => `An invitation is on its way to ${email}.`,
  invited: 'Invited',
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
  removeInvited: 'Their invitation link will stop working.'
};
