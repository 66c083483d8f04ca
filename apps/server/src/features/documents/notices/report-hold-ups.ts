import type { Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import { managersOf } from '../people';
import { findHoldUps, type HoldUp } from '../problems';
import { notify } from './notify';

export const causeOf = ({ problem, email }: HoldUp) => `${problem} ${email}`;

/** Verification that is under way holds nothing up before that signer's turn. */
const isNews = ({ problem, party }: HoldUp) =>
  problem !== 'identity_pending' || party?.field.state === 'ready';

/** Tells each document's sender of a problem once, and again only if it goes and comes back. */
export async function reportHoldUps(tx: Tx, documents: Document[]): Promise<void> {
  if (documents.length === 0) return;
  const holdUps = (await findHoldUps(tx, documents)).filter(isNews);
  const causesIn = (id: string) => holdUps.filter(each => each.documentId === id).map(causeOf);

  const reported = await tx.db
    .selectFrom('notices')
    .select(['id', 'documentId', 'cause'])
    .where(
      'documentId',
      'in',
      documents.map(({ id }) => id)
    )
    .where('kind', '=', 'held_up')
    .execute();
  const mended = reported
    .filter(each => !causesIn(each.documentId).includes(each.cause))
    .map(({ id }) => id);
  if (mended.length > 0) await tx.db.deleteFrom('notices').where('id', 'in', mended).execute();

  for (const document of documents) {
    const causes = causesIn(document.id);
    for (const email of causes.length > 0 ? await managersOf(tx, document) : []) {
      await notify(
        tx,
        causes.map(cause => ({ document, kind: 'held_up', email, cause, gathered: true }))
      );
    }
  }
}
