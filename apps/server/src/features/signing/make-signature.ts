import type { Appearance } from '@esign/pades';
import type { Services } from '../../platform/services';
import type { SigningIdentity } from '../certificates/signing-identity';
import type { Change } from '../documents/change';
import { settle, withField, type Document, type Field } from '../documents/document';
import { requireTurn, type ConfirmedSignatory } from './signatory';

/** The document's signing state has to be rebuilt from its file first. */
export class StalePdfState extends Error {}

export interface SignatureOrder {
  signatory: ConfirmedSignatory;
  signer: SigningIdentity;
  before: Document;
  field: Field;
  pdfState: string | undefined;
}

/** Computes a signature, and the change that would store it. It writes nothing. */
export async function makeSignature({ clock }: Services, order: SignatureOrder): Promise<Change> {
  const { signatory, signer, before, field, pdfState } = order;
  if (!pdfState) throw new StalePdfState();
  const { appendSignature } = await import('@esign/pades');
  const { name } = signer;
  const appearance: Appearance = field.box
    ? { kind: 'person', name, timeZone: before.timeZone, box: field.box }
    : { kind: 'hidden', name };

  // Getting the key and the code took time, and the time that is signed must itself be in time.
  const time = clock.now();
  requireTurn(before, field, time);
  const at = time.toISOString();
  const appended = await appendSignature(pdfState, { signer, time, appearance });
  const signed = withField(before, field, { state: 'signed', signedAt: at });
  const { actorId, method } = signatory;
  return {
    before,
    after: settle({ ...signed, revision: before.revision + 1 }),
    appended,
    event: { type: 'signed', at, actorId, actorName: name, method }
  };
}
