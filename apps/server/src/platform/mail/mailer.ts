export interface Mail {
  /** The same on every try, so that a repeat after a crash is seen to be the same message. */
  id: string;
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close?(): Promise<void>;
}

/** The mail server will never take this address, so another try is pointless. */
export class RecipientRefused extends Error {}
