import type { Proof } from '@esign/domain';
import { Batch, type BatchSource } from '@/screens/bulk-sign/batch';
import type { BulkDocument } from '@/screens/bulk-sign/selection';

const STEP_MS = 750;
const PROOF: Proof = { proof: 'practice', expiresAt: '2999-01-01T00:00:00Z' };

interface Mishaps {
  dropped?: BulkDocument;
  cancelled?: BulkDocument;
}

/**
 * Which of a batch fail. The connection always drops once. A cancellation needs a batch of three,
 * so that a signature can still follow the failures.
 */
export function mishapsIn(documents: readonly BulkDocument[]) {
  const dropped = documents[documents.length > 3 ? 1 : 0];
  if (!dropped) throw new Error('A practice batch needs a document');
  return { dropped, cancelled: documents.length > 2 ? documents.at(-2) : undefined };
}

/** The real batch logic over a source that only pretends, slowly enough to be watched. */
export class PracticeRun implements BatchSource {
  readonly runLength = 1;
  readonly batch: Batch;
  private firstPass: Promise<void> | null = null;
  private hasDropped = false;
  private hurried = false;
  private wake: () => void = () => undefined;

  constructor(
    readonly documents: readonly BulkDocument[],
    private readonly cancelledMessage: string,
    private readonly mishaps: Mishaps = mishapsIn(documents)
  ) {
    this.batch = new Batch(
      documents.map(({ id }) => id),
      this
    );
  }

  /** Starts the batch, unless it has been started. */
  play(): Promise<void> {
    return (this.firstPass ??= this.batch.sign(PROOF));
  }

  retry(documentIds: string[]): Promise<void> {
    return this.batch.sign(PROOF, documentIds);
  }

  /** Brings the batch to its end at once, for a later page that was reached without watching. */
  async catchUp(retried: boolean): Promise<void> {
    this.hurried = true;
    this.wake();
    await this.play();
    const owed = this.batch.idsWhere(({ step }) => step === 'dropped');
    if (retried && owed.length > 0) await this.retry(owed);
    this.hurried = false;
  }

  async sign(documentIds: string[]) {
    await this.pause();
    if (!this.hasDropped && documentIds.some(id => id === this.mishaps.dropped?.id)) {
      this.hasDropped = true;
      return null;
    }
    return documentIds.map(documentId =>
      documentId === this.mishaps.cancelled?.id
        ? {
            documentId,
            ok: false,
            code: 'document_cancelled',
            message: this.cancelledMessage,
            retryable: false
          }
        : { documentId, ok: true, code: null, message: null, retryable: false }
    );
  }

  async whichSigned() {
    await this.pause();
    return [];
  }

  private async pause() {
    if (this.hurried) return;
    await new Promise<void>(resolve => {
      this.wake = resolve;
      setTimeout(resolve, STEP_MS);
    });
  }
}
