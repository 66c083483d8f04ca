import type { DrawnSignature } from '@esign/domain';
import type { Services } from '../../platform/services';

// The owner is a user, or the signer record of an outsider: the `actorId` of their signatures. So a
// mailed link never reaches what an account holder drew.

const contextOf = (ownerId: string) => `drawn-signature:${ownerId}`;

export async function readDrawnSignature(
  { db, vault }: Services,
  ownerId: string
): Promise<DrawnSignature | null> {
  const row = await db
    .selectFrom('drawnSignatures')
    .select('sealedStrokes')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return row ? JSON.parse(vault.open(contextOf(ownerId), row.sealedStrokes).toString()) : null;
}

export async function saveDrawnSignature(
  { db, vault }: Services,
  ownerId: string,
  drawn: DrawnSignature
): Promise<void> {
  const sealedStrokes = vault.seal(contextOf(ownerId), JSON.stringify(drawn));
  await db
    .insertInto('drawnSignatures')
    .values({ ownerId, sealedStrokes })
    .onConflict(conflict => conflict.column('ownerId').doUpdateSet({ sealedStrokes }))
    .execute();
}

export async function forgetDrawnSignature({ db }: Services, ownerId: string): Promise<void> {
  await db.deleteFrom('drawnSignatures').where('ownerId', '=', ownerId).execute();
}
