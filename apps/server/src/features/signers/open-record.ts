import type { InviteSignerRequest } from '@esign/domain';
import { canDrawName } from '@esign/pades/names';
import { invalidInput } from '../../platform/http/api-error';
import { newId } from '../../platform/storage/new-id';
import { lock, type Tx } from '../../platform/storage/transaction';
import { lockHolder } from '../certificates/certificate-store';
import { signerByEmail } from './find-signer';
import { nameColumns, UNREGISTERED } from './personal-data';

/** The record of this address, or that there is none, unchanged until the transaction ends. */
export async function lockRecord(tx: Tx, companyId: string, email: string) {
  await lock(tx, `signer-email:${companyId}:${email}`);
  const found = await signerByEmail(tx, companyId, email);
  if (!found) return undefined;
  await lockHolder(tx, found.id);
  return signerByEmail(tx, companyId, email);
}

export function createRecord(
  { db }: Tx,
  companyId: string,
  person: InviteSignerRequest,
  askedBy?: string
) {
  const ids = { id: newId(), submissionId: newId(), companyId, askedBy };
  return db
    .insertInto('signers')
    .values({ ...UNREGISTERED, ...nameColumns(person), ...ids })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Takes names by the path of their field. */
export async function requireDrawable(names: Record<string, string>): Promise<void> {
  const problems: Record<string, 'name_not_drawable'> = {};
  for (const [path, name] of Object.entries(names)) {
    if (!(await canDrawName(name))) problems[path] = 'name_not_drawable';
  }
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
}
