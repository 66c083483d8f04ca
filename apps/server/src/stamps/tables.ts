import type { StampState } from '@esign/domain';

export interface StampTables {
  stampFields: {
    id: string;
    documentId: string;
    position: number;
    /** JSON. */
    box: string;
    state: StampState;
    serial: string | null;
    /** Failed attempts since the document was sent or the sender last retried. */
    failures: number;
    /** Why the last attempt failed, in each language (JSON). */
    failure: string | null;
    /** When the next automatic attempt is due. Null on a failed stamp once they are spent. */
    retryAt: string | null;
  };
  stampQuotas: { companyId: string; remaining: number; reserved: number };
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
