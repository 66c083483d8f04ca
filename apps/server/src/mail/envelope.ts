import type { Mail } from './mailer';

/** A mail as nodemailer takes it. */
export const toMessage = ({ id, to, subject, text }: Mail, from: string) => ({
  from,
  to: { name: '', address: to },
  subject,
  text,
  messageId: `<${id}@esign.invalid>`,
  textEncoding: 'quoted-printable' as const,
  headers: { 'Auto-Submitted': 'auto-generated' }
});
