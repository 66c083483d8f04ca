import type { InviteSignerRequest } from '@esign/domain';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { instant, MINUTE } from '../../platform/clock';
import { ApiError } from '../../platform/http/api-error';
import type { Member } from '../../platform/http/caller';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { transact, type Tx } from '../../platform/storage/transaction';
import { lockHolder } from '../certificates/certificate-store';
import { changeIdentity } from './decide';
import { awaitsPerson, isOpenToLink, isOpenToSubmission, signerById } from './find-signer';
import { mailInvitation } from './mails';
import { createRecord, lockRecord, requireDrawable } from './open-record';
import { nameColumns, removePhotos, UNREGISTERED } from './personal-data';
import { lastLinkSentAt } from './registration-links';

const PEOPLE_PER_TRANSACTION = 20;

async function wasJustMailed(tx: Tx, signerId: string) {
  return ((await lastLinkSentAt(tx, signerId)) ?? '') > instant(tx.clock, -MINUTE);
}

/** Asks a person to register themselves: someone new, someone who has not yet, or a rejected one. */
export async function inviteSigner(
  services: Services,
  { companyId, userId }: Member,
  person: InviteSignerRequest
): Promise<string> {
  await requireDrawable({ fullName: person.fullName });
  return transact(services, async tx => {
    const known = await lockRecord(tx, companyId, person.email);
    if (known && !isOpenToSubmission(known)) throw new ApiError('signer_exists');
    if (known) await removePhotos(tx, known);
    const signer = known
      ? await changeIdentity(tx, known, {
          ...UNREGISTERED,
          ...nameColumns(person),
          submissionId: newId(),
          askedBy: userId,
          linkChecks: 0
        })
      : await createRecord(tx, companyId, person, userId);

    const isRepeat = known && awaitsPerson(known) && (await wasJustMailed(tx, known.id));
    if (!isRepeat) await mailInvitation(tx, signer);
    return signer.id;
  });
}

/** Invites those who have no record, and leaves the rest as they are. So a repeat mails nobody twice. */
export async function inviteMany(
  services: Services,
  { companyId, userId }: Member,
  people: InviteSignerRequest[]
) {
  await requireDrawable(
    Object.fromEntries(people.map(({ fullName }, index) => [`people.${index}.fullName`, fullName]))
  );
  async function inviteEach(tx: Tx, some: InviteSignerRequest[]) {
    const results = [];
    for (const person of some) {
      const known = await lockRecord(tx, companyId, person.email);
      const signer = known ?? (await createRecord(tx, companyId, person, userId));
      if (!known) await mailInvitation(tx, signer);
      results.push({ id: signer.id, invited: !known });
    }
    return results;
  }

  const results = [];
  for (let start = 0; start < people.length; start += PEOPLE_PER_TRANSACTION) {
    const some = people.slice(start, start + PEOPLE_PER_TRANSACTION);
    results.push(...(await transact(services, tx => inviteEach(tx, some))));
    await nextTurn();
  }
  return results;
}

/** Mails a fresh link to someone who still has to register, unless one went in the last minute. */
export function remindToRegister(services: Services, signerId: string): Promise<void> {
  return transact(services, async tx => {
    await lockHolder(tx, signerId);
    const signer = await signerById(tx, signerId);
    if (signer && isOpenToLink(signer) && !(await wasJustMailed(tx, signerId))) {
      await mailInvitation(tx, signer);
    }
  });
}
