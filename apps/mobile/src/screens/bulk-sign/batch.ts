import { ERRORS, type BulkResult, type ErrorCode } from '@esign/domain';
import { refusalOf } from '@/api/failure';
import type * as signing from '@/api/signing';
import { createStore } from '@/api/store';
import { isUnderWay, type ItemState } from './item-state';

/** How often the rows catch up with a call that is still open. */
const GLANCE_EVERY_MS = 300;

type Server = Pick<typeof signing, 'attemptOn' | 'signInBulk' | 'signedSoFar' | 'settle'>;
type Items = ReadonlyMap<string, ItemState>;

function refused(reason: Pick<BulkResult, 'code' | 'message'>): ItemState {
  return { step: 'refused', code: reason.code as ErrorCode, message: reason.message ?? '' };
}

/** With no answer, or one from a server that broke down, the document may be signed after all. */
function isInDoubt(item: ItemState) {
  if (item.step !== 'refused') return item.step === 'dropped';
  return !(item.code in ERRORS) || ERRORS[item.code].status >= 500;
}

/**
 * Signs documents under one proof, in one call, and keeps a state for each. It calls a document
 * unsigned only once the request for it can no longer succeed.
 */
export class Batch {
  /** An item's state is a new object only when that item changed. */
  readonly items;
  /** The proof to retry under. Only the server's refusal ends it: this device's clock may be wrong. */
  proof: string | null = null;
  private readonly stopping = new AbortController();

  constructor(
    documentIds: readonly string[],
    private readonly server: Server
  ) {
    this.items = createStore<Items>(new Map(documentIds.map(id => [id, { step: 'dropped' }])));
  }

  idsWhere(test: (item: ItemState) => boolean): string[] {
    return [...this.items.get()].filter(([, item]) => test(item)).map(([id]) => id);
  }

  /** Signs the named documents, or all of them. Does nothing while another call is under way. */
  async sign(proof: string, documentIds = [...this.items.get().keys()]): Promise<void> {
    if (this.idsWhere(isUnderWay).length > 0) return;
    const attempt = this.server.attemptOn(documentIds);
    this.proof = proof;
    const outcomes = await this.outcomesOf(attempt, proof);
    if (outcomes.some(([, item]) => item.step === 'refused' && item.code === 'proof_invalid'))
      this.proof = null;

    const doubts = outcomes.filter(([, item]) => isInDoubt(item));
    this.update(outcomes.map(([id, item]) => [id, isInDoubt(item) ? { step: 'checking' } : item]));
    if (doubts.length === 0) return;

    const admitDoubt = () => this.update(doubts.map(([id]) => [id, { step: 'unconfirmed' }]));
    await this.server
      .settle(attempt, admitDoubt)
      .then(
        signed =>
          this.update(
            doubts.map(([id, item]) => [id, signed.includes(id) ? { step: 'signed' } : item])
          ),
        admitDoubt
      );
  }

  /** Gives up on the open call, for good. Settling it then stops the server too. */
  stop(): void {
    this.stopping.abort();
  }

  private async outcomesOf(
    attempt: signing.Attempt,
    proof: string
  ): Promise<[string, ItemState][]> {
    const stopWatching = this.watch(attempt);
    try {
      const results = await this.server.signInBulk(attempt, proof, this.stopping.signal);
      return results.map(result => [
        result.documentId,
        result.ok ? { step: 'signed' } : refused(result)
      ]);
    } catch (error) {
      const reason = refusalOf(error);
      return attempt.documentIds.map(id => [id, reason ? refused(reason) : { step: 'dropped' }]);
    } finally {
      stopWatching();
    }
  }

  /** The server stores a few documents at a time, in order, so the rows can follow it. */
  private watch(attempt: signing.Attempt) {
    let isOpen = true;
    let next: ReturnType<typeof setTimeout>;
    const show = (signed: string[]) => {
      if (!isOpen) return;
      const current = attempt.documentIds.find(id => !signed.includes(id));
      const stepOf = (id: string) =>
        signed.includes(id) ? 'signed' : id === current ? 'signing' : 'queued';
      this.update(attempt.documentIds.map(id => [id, { step: stepOf(id) }]));
      const glance = () => void this.server.signedSoFar(attempt).then(show, () => show(signed));
      next = setTimeout(glance, GLANCE_EVERY_MS);
    };
    show([]);
    return () => {
      isOpen = false;
      clearTimeout(next);
    };
  }

  private update(changes: [string, ItemState][]): void {
    const items = this.items.get();
    const news = changes.filter(([id, { step }]) => {
      const before = items.get(id)?.step;
      return before !== 'signed' && before !== step;
    });
    if (news.length > 0) this.items.set(new Map([...items, ...news]));
  }
}
