import { ApiError, invalidInput } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import type { Tx } from '../../../platform/storage/transaction';
import { recordEvents } from '../audit';
import { copyAddresses } from '../copy-addresses';
import { requireOpen, type Document } from '../document';
import { notify, withdrawNotices } from '../notices/notify';
import { reportHoldUps } from '../notices/report-hold-ups';
import { findHoldUps } from '../problems';
import { manage } from './manage';
import { onceAnHour } from './once-an-hour';

const addressesOf = async (tx: Tx, id: string) =>
  (await copyAddresses(tx, [id])).map(({ email }) => email);

async function sendCopies(tx: Tx, document: Document, emails: string[], cause?: string) {
  await notify(
    tx,
    emails.map(email => ({ document, kind: 'copy', email, cause, gathered: false }))
  );
  await reportHoldUps(tx, [document]);
}

/** To a copy recipient, or to a signer whose copy did not arrive. */
export const resendCopy = (services: Services, member: Member, id: string, email: string) =>
  manage(services, member, id, async (tx, document, by) => {
    const heldUp = (await findHoldUps(tx, [document])).map(each => each.email);
    if (![...(await addressesOf(tx, id)), ...heldUp].includes(email))
      throw new ApiError('not_found');
    if (document.status !== 'completed') throw new ApiError('document_not_completed');
    await onceAnHour(
      tx,
      id,
      'copy_resent_recently',
      ({ type, to }) => type === 'copy_resent' && to === email
    );
    await sendCopies(tx, document, [email], by.at);
    await recordEvents(tx, [{ documentId: id, type: 'copy_resent', to: email, ...by }]);
    return document;
  });

/** On a completed document, the wrong address loses its link and the right one is mailed at once. */
export const correctCopy = (
  services: Services,
  member: Member,
  id: string,
  { email, newEmail }: { email: string; newEmail: string }
) =>
  manage(services, member, id, async (tx, document, by) => {
    const addresses = await addressesOf(tx, id);
    const [hasOld, hasNew] = [addresses.includes(email), addresses.includes(newEmail)];
    // A repeat of a call that has done its work.
    if (hasNew && !hasOld) return document;
    if (!hasOld) throw new ApiError('not_found');
    if (document.status !== 'completed') requireOpen(document, tx.clock.now());
    if (hasNew) throw invalidInput({ newEmail: 'recipient_repeated' });

    await tx.db
      .updateTable('copyRecipients')
      .set({ email: newEmail })
      .where('documentId', '=', id)
      .where('email', '=', email)
      .execute();
    if (document.status === 'completed') {
      const tookAll = await takeCopyBack(tx, id, email);
      if (tookAll)
        await sendCopies(
          tx,
          document,
          addresses.filter(each => each !== email),
          by.at
        );
      await sendCopies(tx, document, [newEmail]);
    }
    await recordEvents(tx, [
      { documentId: id, type: 'copy_corrected', from: email, to: newEmail, ...by }
    ]);
    return document;
  });

/** Links from release 0.1 do not say whose they are, so all of those go. True if there were any. */
async function takeCopyBack(tx: Tx, documentId: string, email: string) {
  await withdrawNotices(tx, [documentId], ['copy']);
  await tx.db
    .deleteFrom('notices')
    .where('documentId', '=', documentId)
    .where('email', '=', email)
    .where('kind', '=', 'copy')
    .execute();
  const ended = await tx.db
    .deleteFrom('documentLinks')
    .where('documentId', '=', documentId)
    .where('signerId', 'is', null)
    .where(eb => eb('email', '=', email).or('email', 'is', null))
    .returning('email')
    .execute();
  return ended.some(link => link.email === null);
}
