export interface StampTables {
  /** Quota that a person added or took back, or the one unit that a stamp used. */
  stampLedger: {
    id: string;
    companyId: string;
    change: number;
    actorId: string | null;
    stampId: string | null;
    /** The Idempotency-Key that a person's change came under. */
    requestKey: string | null;
    at: string;
  };
}
