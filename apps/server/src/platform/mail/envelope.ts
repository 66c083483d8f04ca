import { encodeWord } from 'nodemailer/lib/mime-funcs';
import type { Mail } from './mailer';

const ENCODED_WORD_LENGTH = 52;

export interface MailOrigin {
  mailFrom: string;
  /** Our public host's name. */
  mailHost: string;
}

/** nodemailer leaves ASCII as it is, and a mail program would decode `=?utf-8?q?…?=` in a title. */
const keptAsText = (subject: string) =>
  subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject;

/** A mail as nodemailer takes it. */
export const toMessage = ({ id, to, subject, text }: Mail, { mailFrom, mailHost }: MailOrigin) => ({
  from: mailFrom,
  to: { name: '', address: to },
  subject: keptAsText(subject),
  // Given CRLF, the encoder folds each line by itself, and a link stays whole in the raw file.
  text: text.replaceAll('\n', '\r\n'),
  messageId: `<${id}@${mailHost}>`,
  textEncoding: 'quoted-printable' as const,
  headers: { 'Auto-Submitted': 'auto-generated' }
});
