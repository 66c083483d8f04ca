export interface SendingTables {
  heldUploads: {
    id: string;
    companyId: string;
    userId: string;
    /** Of the file as it was uploaded. */
    uploadHash: string;
    /** The file with its form flattened. Null once sent: the row stays to answer a repeat. */
    fileKey: string | null;
    sha256: string;
    size: number;
    /** JSON: what was read from the file. */
    reading: string;
    expiresAt: string;
  };
  /** Idempotency-Keys that can no longer make a document. */
  withdrawnKeys: { key: string; withdrawnAt: string };
}
