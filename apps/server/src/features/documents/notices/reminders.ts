import { instant, MINUTE } from '../../../platform/clock';
import type { Job } from '../../../platform/jobs/job';
import type { Tx } from '../../../platform/storage/transaction';
import { isOpenToLink } from '../../signers/find-signer';
import { remindToRegister } from '../../signers/invite-signer';
import { PLATFORM, recordEvents, type Actor } from '../audit';
import { isOverdue, type Document } from '../document';
import { withEachLocked } from '../load-documents';
import { hasLeft, mayBeAsked, partiesTo, type Party } from '../people';
import { notify, REQUESTS, toSigner } from './notify';
import { nextReminderAt } from './reminder-times';

/** Reminds these signers to sign, or first to register. False if none of them can do either. */
export async function remind(tx: Tx, parties: Party[], actor: Actor): Promise<boolean> {
  const at = instant(tx.clock);
  const asked = parties.filter(mayBeAsked);
  await notify(
    tx,
    asked.map(party => ({ ...toSigner(party, 'reminder'), cause: at }))
  );

  const unregistered = parties.filter(
    party => !party.person.role && !hasLeft(party) && isOpenToLink(party.person)
  );
  for (const { person } of unregistered) await remindToRegister(tx, person.id);

  const ids = [...new Set([...asked, ...unregistered].map(({ document }) => document.id))];
  await recordEvents(
    tx,
    ids.map(documentId => ({ documentId, type: 'reminded', at, ...actor }))
  );
  return ids.length > 0;
}

async function remindWhereDue(tx: Tx, documents: Document[]) {
  const now = instant(tx.clock);
  const parties = await partiesTo(
    tx,
    documents.filter(each => !isOverdue(each, tx.clock.now()))
  );
  const requests = await tx.db
    .selectFrom('notices')
    .selectAll()
    .where(
      'documentId',
      'in',
      documents.map(({ id }) => id)
    )
    .where('kind', 'in', REQUESTS)
    .orderBy('createdAt')
    .execute();

  const due: Party[] = [];
  for (const { id, documentId, signerId, createdAt: askedAt } of requests.filter(
    ({ remindAt }) => remindAt && remindAt <= now
  )) {
    const party = parties.find(
      ({ document, person }) => document.id === documentId && person.id === signerId
    );
    let remindAt: string | null = null;
    if (party?.field.state === 'ready') {
      const last = requests.findLast(
        each => each.documentId === documentId && each.signerId === signerId
      );
      const after = (lastAt = askedAt) =>
        nextReminderAt({ askedAt, lastAt, expiresAt: party.document.expiresAt });
      remindAt = after(last?.createdAt);
      if (remindAt && remindAt <= now) {
        due.push(party);
        remindAt = after(now);
      }
    }
    await tx.db.updateTable('notices').set({ remindAt }).where('id', '=', id).execute();
  }
  await remind(tx, due, PLATFORM);
}

export const remindSignersJob: Job = {
  name: 'remind-signers',
  lane: 'outcomes',
  every: MINUTE,
  async run(services) {
    const due = await services.db
      .selectFrom('notices')
      .select('documentId')
      .where('remindAt', '<=', instant(services.clock))
      .execute();
    await withEachLocked(services, [...new Set(due.map(row => row.documentId))], remindWhereDue);
  }
};
