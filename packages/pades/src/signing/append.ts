import { marksOf } from '../appearance/marks';
import { dictOf, PdfString } from '../syntax/objects';
import type { PdfValue } from '../syntax/objects';
import { textString } from '../syntax/strings';
import type { PdfAuthority, Revision, SignatureRequest } from '../types';
import { refOf } from './open-list';
import type { ValidationData } from './security-store';
import { shareThread } from './share-thread';
import type { SigningState } from './state';
import { timestampedSignatures, timestampTokens } from './timestamp';
import { Updates } from './updates';

/**
 * Signs once for each box of the appearance. The signatures bring the revocation lists of their own
 * moment: some validators accept none that was issued after the time that they judge.
 */
export async function appendSignature(state: string, request: SignatureRequest): Promise<Revision> {
  const { signer, appearance, time } = request;
  const updates = new Updates(state);
  const maker = timestampedSignatures(signer);
  const validationData = await validationDataOf(signer.authority, signer.certificates);
  // After a document timestamp, pyHanko judges a signature only by the lists that lie under that.
  if (updates.state.hasDocumentTimestamp) {
    await addDocumentTimestamp(updates, signer.authority, validationData);
  }
  for (const mark of marksOf(appearance, time)) {
    await shareThread();
    const lock = takeLock(updates.state);
    const signatureEntries = { ...describeSignature(request), ...lock?.inSignature };
    await updates.add({
      mark,
      fieldEntries: lock?.inField,
      copies: lock?.appearances,
      signatureEntries,
      maker,
      validationData
    });
  }
  return updates.close();
}

/** Makes a signed file PAdES B-LTA: today's validation data, under a document timestamp. */
export async function appendArchiveTimestamp(
  state: string,
  authority: PdfAuthority
): Promise<Revision> {
  const updates = new Updates(state);
  const untimed = updates.state.untimedSignatures.splice(0);
  const root = Buffer.from(authority.timestampKey.certificates.at(-1) ?? []).toString('base64');
  const ours = untimed.filter(chain => chain.includes(root)).flat();
  const validationData = await validationDataOf(
    authority,
    ours.map(der => Buffer.from(der, 'base64'))
  );
  // A signature without a timestamp takes its time from the first, and the second preserves that.
  if (untimed.length > 0) await addDocumentTimestamp(updates, authority, validationData);
  await addDocumentTimestamp(updates, authority, validationData);
  return updates.close();
}

function addDocumentTimestamp(
  updates: Updates,
  authority: PdfAuthority,
  validationData: ValidationData
) {
  updates.state.hasDocumentTimestamp = true;
  return updates.add({
    mark: { name: 'Timestamp' },
    signatureEntries: { Type: 'DocTimeStamp', SubFilter: 'ETSI.RFC3161' },
    maker: timestampTokens(authority),
    validationData
  });
}

/** Two revisions, the second made from the first one's state, as one. */
export const joinRevisions = (first: Revision, second: Revision): Revision => ({
  ...second,
  bytes: Buffer.concat([first.bytes, second.bytes])
});

async function validationDataOf(authority: PdfAuthority, certificates: Uint8Array[]) {
  return {
    Certs: [...certificates, ...authority.timestampKey.certificates],
    CRLs: await authority.revocationLists()
  };
}

function describeSignature({ time, appearance, reason }: SignatureRequest) {
  const digits = time.toISOString().slice(0, 19).replace(/\D/g, '');
  const entries: Record<string, PdfValue> = {
    Type: 'Sig',
    SubFilter: 'ETSI.CAdES.detached',
    M: new PdfString(`(D:${digits}+00'00')`)
  };
  if ('name' in appearance) entries.Name = textString(appearance.name);
  if (reason) entries.Reason = textString(reason);
  return entries;
}

/** Locks the fields that are still open, by name: a lock on all would forbid countersigning. */
function takeLock({ unlockedFields, unlockedAppearances, root }: SigningState) {
  if (unlockedFields.length === 0) return undefined;
  const lock = { Action: 'Include', Fields: unlockedFields.splice(0).map(textString) };
  const reference = dictOf({
    Type: 'SigRef',
    TransformMethod: 'FieldMDP',
    TransformParams: dictOf({ Type: 'TransformParams', ...lock, V: '1.2' }),
    Data: refOf(root)
  });
  return {
    appearances: unlockedAppearances.splice(0),
    inField: { Lock: dictOf({ Type: 'SigFieldLock', ...lock }) },
    inSignature: { Reference: [reference] }
  };
}
