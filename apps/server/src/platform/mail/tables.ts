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
    /** When its first try failed. */
    failingSince: string | null;
    /** Set while it is a problem: its address was refused, or it has failed for an hour. */
    failedAt: string | null;
  };
}
