import { newDocumentRequest } from '@esign/domain';
import { createHash } from 'node:crypto';
import type { Member } from '../../../platform/http/caller';
import { ApiError } from '../../../platform/http/api-error';
import type { Services } from '../../../platform/services';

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

/** The id of the document that this same request has made before, if it has. */
export async function earlierSend(services: Services, { key, requestHash }: SendKey) {
  const earlier = await readKey(services, key);
  if (earlier && earlier.requestHash !== requestHash) throw new ApiError('idempotency_key_reused');
  return earlier?.documentId;
}

/** Tells a sender who lost the answer which document their key made. */
export async function documentIdByKey(services: Services, member: Member, key: string) {
  const sent = await readKey(services, scoped(member, key));
  if (!sent) throw new ApiError('not_found');
  return sent.documentId;
}
