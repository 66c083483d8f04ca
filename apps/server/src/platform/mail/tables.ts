export interface MailTables {
  /** One row per event and address, kept after sending so that it is never queued again. */
  mails: {
    id: string;
    event: string;
    recipient: string;
    /** Holds codes and links, so it is sealed, and dropped once sent or given up. */
    sealedContent: Buffer | null;
    worthlessAt: string;
    sentAt: string | null;
  };
}
