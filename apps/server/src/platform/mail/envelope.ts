import type { Mail } from './mailer';

/** A mail as nodemailer takes it. */
export const toMessage = ({ id, to, subject, text }: Mail, from: string) => ({
  from,
  to: { name: '', address: to },
  subject,
  // Given CRLF, the encoder folds each line by itself, and a link stays whole in the raw file.
  text: text.replaceAll('\n', '\r\n'),
  messageId: `<${id}@esign.invalid>`,
  textEncoding: 'quoted-printable' as const,
  headers: { 'Auto-Submitted': 'auto-generated' }
});
