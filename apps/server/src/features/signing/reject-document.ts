import { settle, withField, type Document } from '../documents/document';
import { lockDocument } from '../documents/load-documents';
import { saveChanges } from '../documents/save-changes';
import type { Services } from '../../platform/services';
import { transact } from '../../platform/storage/transaction';
import { requireField, requireTurn, type Signatory } from './signatory';

export function rejectDocument(
  services: Services,
  signatory: Signatory,
  id: string,
  reason: string
): Promise<Document> {
  return transact(services, async tx => {
    const before = signatory.admit(await lockDocument(tx, id));
    const field = requireField(before, signatory);
    if (field.state === 'rejected') return before;

    const now = tx.clock.now();
    requireTurn(before, field, now);
    const after = settle(
      {
        ...withField(before, field, { state: 'rejected' }),
        rejectReason: reason
      },
      'rejected'
    );
    const actor = { actorId: signatory.actorId, actorName: field.fullName };
    await saveChanges(tx, [
      { before, after, event: { type: 'rejected', at: now.toISOString(), ...actor } }
    ]);
    return after;
  });
}
