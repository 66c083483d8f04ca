export interface StampTables {
  /** Quota that a person added, or the one unit that a stamp used. */
  stampLedger: {
    id: string;
    companyId: string;
    change: number;
    actorId: string | null;
    stampId: string | null;
    at: string;
  };
}
