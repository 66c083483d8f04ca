import { newDocumentRequest } from '@esign/domain';
import { createHash } from 'node:crypto';
import { instant } from '../../../platform/clock';
import type { Member } from '../../../platform/http/caller';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';
import { lock, transact, type Tx } from '../../../platform/storage/transaction';

/** An Idempotency-Key, and what was sent under it. */
export interface SendKey {
  key: string;
  requestHash: string;
}

/** Keys are each sender's own, in each company. */
const scoped = ({ companyId, userId }: Member, key: string) => `${companyId}:${userId}:${key}`;

export function sendKeyFor(member: Member, key: string, data: unknown, fileHash: string): SendKey {
  // The expiry is left out, since a caller may work it out afresh for each try.
  const request = { ...newDocumentRequest.safeParse(data).data, expiresAt: null };
  const requestHash = createHash('sha256')
    .update(JSON.stringify(request))
    .update(fileHash)
    .digest('hex');
  return { key: scoped(member, key), requestHash };
}

const readKey = ({ db }: Services, key: string) =>
  db.selectFrom('sendKeys').selectAll().where('key', '=', key).executeTakeFirst();

/** Until the transaction ends, nobody else makes a document with this key or withdraws it. */
export const lockSendKey = (tx: Tx, key: string) => lock(tx, `send:${key}`);

/** The id of the document that this same request has made before, if it has. */
export async function earlierSend(services: Services, { key, requestHash }: SendKey) {
  const earlier = await readKey(services, key);
  if (earlier && earlier.requestHash !== requestHash) throw new ApiError('idempotency_key_reused');
  if (earlier) return earlier.documentId;

  const withdrawn = services.db.selectFrom('withdrawnKeys').select('key').where('key', '=', key);
  if (await withdrawn.executeTakeFirst()) throw new ApiError('send_withdrawn');
  return undefined;
}

/** Tells a sender who lost the answer which document their key made. */
export async function documentIdByKey(services: Services, member: Member, key: string) {
  const sent = await readKey(services, scoped(member, key));
  if (!sent) throw new ApiError('not_found');
  return sent.documentId;
}

/**
 * The last word on a send that was stopped or lost its answer: the id of the document that the key
 * made, or else nothing, and then a request that is still on its way can no longer make one.
 */
export function withdrawSendKey(services: Services, member: Member, ownKey: string) {
  const key = scoped(member, ownKey);
  return transact(services, async tx => {
    await lockSendKey(tx, key);
    const sent = await readKey(tx, key);
    if (sent) return sent.documentId;
    await tx.db
      .insertInto('withdrawnKeys')
      .values({ key, withdrawnAt: instant(tx.clock) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return undefined;
  });
}
