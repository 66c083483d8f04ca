import { ApiError, invalidInput } from '../../../platform/http/api-error';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import type { Tx } from '../../../platform/storage/transaction';
import { requireOpen, withField, type Field } from '../document';
import { notify, REQUESTS, toSigner, withdrawNotices } from '../notices/notify';
import { reportHoldUps } from '../notices/report-hold-ups';
import { hasLeft, partiesTo, readPeople, type Party } from '../people';
import { saveChanges } from '../save-changes';
import { unfitSigners } from '../sending/unfit-signers';
import { manage } from './manage';

/** The new signer takes the old one's turn and boxes. The file is not touched. */
export const replaceSigner = (
  services: Services,
  member: Member,
  id: string,
  { from, to }: { from: string; to: string }
) =>
  manage(services, member, id, async (tx, before, by) => {
    const old = (await partiesTo(tx, [before])).find(({ person }) => person.id === from);
    const present = before.fields.find(({ signerId }) => signerId === to);
    // A repeat of a call that has done its work.
    if (!old && present && present.addressedAt !== before.createdAt) return before;
    if (!old) throw new ApiError('not_found');
    if (old.field.state === 'signed') throw new ApiError('signer_has_signed');
    requireOpen(before, tx.clock.now());

    const unfit = present
      ? 'signer_repeated'
      : (await unfitSigners(tx, before.companyId, [to])).get(to);
    const person = (await readPeople(tx, [to])).get(to);
    if (unfit || !person) throw invalidInput({ signerId: unfit ?? 'signer_unknown' });

    const { fullName, email } = person;
    const newcomer: Partial<Field> = { signerId: to, fullName, email, addressedAt: by.at };
    const after = withField(before, old.field, newcomer);
    await release(tx, old);
    await reportHoldUps(tx, [after]);
    const event = { type: 'replaced', from: old.field.fullName, to: fullName, ...by } as const;
    await saveChanges(tx, [{ before, after, event }]);
    return after;
  });

/** Ends their links, codes and unsent mail, and tells them if a request had reached them. */
async function release(tx: Tx, party: Party) {
  const { db } = tx;
  const {
    document,
    field: { signerId }
  } = party;
  await db
    .deleteFrom('documentLinks')
    .where('documentId', '=', document.id)
    .where('signerId', '=', signerId)
    .execute();
  await db
    .updateTable('otpChallenges')
    .set({ state: 'replaced' })
    .where('holder', '=', `signer:${signerId}`)
    .where('scope', '=', document.id)
    .where('state', '=', 'open')
    .execute();

  await withdrawNotices(tx, [document.id], REQUESTS);
  const requests = await db
    .deleteFrom('notices')
    .where('documentId', '=', document.id)
    .where('signerId', '=', signerId)
    .returning('mailId')
    .execute();
  const reached = await db
    .selectFrom('mails')
    .select('id')
    .where('id', 'in', ['', ...requests.flatMap(({ mailId }) => mailId ?? [])])
    .where('sentAt', 'is not', null)
    .executeTakeFirst();
  if (reached && !hasLeft(party)) await notify(tx, [toSigner(party, 'released')]);
}
