import type { BulkResult, ErrorCode, Proof } from '@esign/domain';

/** Where a batch is signed: the server, or the tutorial's practice documents. */
export interface BatchSource {
  /** How many documents go in one call. */
  runLength: number;
  /** One result per document, or `null` when no answer came, so that any of them may be signed. */
  sign(documentIds: string[], proof: string): Promise<BulkResult[] | null>;
  /** Those that bear the user's signature, or `null` when that cannot be found out. */
  whichSigned(documentIds: string[]): Promise<string[] | null>;
}

export type ItemState =
  | { step: 'queued' | 'signing' | 'checking' | 'signed' }
  /** The server said no, in its own words. */
  | { step: 'refused'; message: string; retryable: boolean }
  /** Known not to be signed: the request was lost, or was never sent. */
  | { step: 'dropped' }
  /** The answer was lost, and so was the question about it. */
  | { step: 'unconfirmed' };

export interface BatchTally {
  total: number;
  signed: number;
  failed: number;
  unconfirmed: number;
  retryable: number;
  running: boolean;
}

const PROOF_REFUSED: ErrorCode = 'proof_invalid';

export function canRetry(item: ItemState): boolean {
  if (item.step === 'refused') return item.retryable;
  return item.step === 'dropped' || item.step === 'unconfirmed';
}

export function hasFailed(item: ItemState): boolean {
  return item.step === 'refused' || item.step === 'dropped';
}

/**
 * Signs documents in order under one proof, and keeps a state for each. It is a store that React
 * subscribes to: an item's state is a new object only when that item changed.
 */
export class Batch {
  private readonly items = new Map<string, ItemState>();
  private readonly listeners = new Set<() => void>();
  private proof: Proof | null = null;
  private running = false;
  private stopped = false;
  private totals: BatchTally;

  constructor(
    documentIds: readonly string[],
    private readonly source: BatchSource
  ) {
    for (const id of documentIds) this.items.set(id, { step: 'queued' });
    this.totals = this.count();
  }

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  tally = (): BatchTally => this.totals;

  item(documentId: string): ItemState {
    const item = this.items.get(documentId);
    if (!item) throw new Error(`Document ${documentId} is not in this batch`);
    return item;
  }

  idsWhere(test: (item: ItemState) => boolean): string[] {
    return [...this.items.keys()].filter(id => test(this.item(id)));
  }

  /** The proof to retry under, unless it has run out or the server has refused it. */
  lastingProof(): Proof | null {
    return this.proof && Date.parse(this.proof.expiresAt) > Date.now() ? this.proof : null;
  }

  /** Signs the named documents, or all of them. Does nothing while another run is under way. */
  async sign(proof: Proof, documentIds = [...this.items.keys()]): Promise<void> {
    await this.exclusively(async () => {
      this.proof = proof;
      const before = new Map(this.items);
      const queue = [...documentIds];
      this.mark(queue, { step: 'queued' });
      let reachable = true;
      while (queue.length > 0 && reachable && !this.stopped) {
        reachable = await this.signRun(queue.splice(0, this.source.runLength), proof);
      }
      // What was never sent is as it was: unsigned, or still in doubt from an earlier try.
      for (const id of queue) {
        this.mark([id], {
          step: before.get(id)?.step === 'unconfirmed' ? 'unconfirmed' : 'dropped'
        });
      }
    });
  }

  /** Asks again about the documents whose fate is unknown. It signs nothing. */
  async settleDoubts(): Promise<void> {
    const doubted = this.idsWhere(item => item.step === 'unconfirmed');
    if (doubted.length > 0) await this.exclusively(() => this.findOut(doubted));
  }

  /** Sends nothing further, for good. A call that is already on its way still counts. */
  stop(): void {
    this.stopped = true;
  }

  /** Answers whether the source can still be reached. */
  private async signRun(run: string[], proof: Proof): Promise<boolean> {
    this.mark(run, { step: 'signing' });
    const results = await this.source.sign(run, proof.proof);
    if (!results) return this.findOut(run);
    for (const { documentId, ok, code, message, retryable } of results) {
      // A new proof mends this one refusal, so it is worth a retry whatever the server says.
      const needsProof = code === PROOF_REFUSED;
      if (needsProof) this.proof = null;
      this.mark(
        [documentId],
        ok
          ? { step: 'signed' }
          : { step: 'refused', message: message ?? '', retryable: retryable || needsProof }
      );
    }
    return true;
  }

  private async findOut(documentIds: string[]): Promise<boolean> {
    this.mark(documentIds, { step: 'checking' });
    const signed = await this.source.whichSigned(documentIds);
    if (!signed) {
      this.mark(documentIds, { step: 'unconfirmed' });
      return false;
    }
    for (const id of documentIds)
      this.mark([id], { step: signed.includes(id) ? 'signed' : 'dropped' });
    return true;
  }

  private async exclusively(work: () => Promise<unknown>): Promise<void> {
    if (this.running) return;
    this.running = true;
    try {
      await work();
    } finally {
      this.running = false;
      this.publish();
    }
  }

  private mark(documentIds: string[], state: ItemState): void {
    for (const id of documentIds) this.items.set(id, state);
    this.publish();
  }

  private publish(): void {
    this.totals = this.count();
    for (const listener of this.listeners) listener();
  }

  private count(): BatchTally {
    return {
      total: this.items.size,
      signed: this.idsWhere(item => item.step === 'signed').length,
      failed: this.idsWhere(hasFailed).length,
      unconfirmed: this.idsWhere(item => item.step === 'unconfirmed').length,
      retryable: this.idsWhere(canRetry).length,
      running: this.running
    };
  }
}
