import type { DrawnSignature } from '@esign/domain';
import type { Appearance } from '@esign/pades';
import type { Services } from '../../platform/services';
import type { SigningIdentity } from '../certificates/signing-identity';
import type { Change } from '../documents/change';
import { withField, type Document, type Field } from '../documents/document';
import { afterAppending } from '../documents/long-term/after-appending';
import { requireTurn, type ConfirmedSignatory } from './signatory';

/** The document's signing state has to be rebuilt from its file first. */
export class StalePdfState extends Error {}

/** What a person signs with. */
export interface Pen {
  signer: SigningIdentity;
  drawn: DrawnSignature | null;
}

export interface SignatureOrder extends Pen {
  signatory: ConfirmedSignatory;
  before: Document;
  field: Field;
  pdfState: string | undefined;
}

/** Computes a signature, and the change that would store it. It writes nothing. */
export async function makeSignature({ clock }: Services, order: SignatureOrder): Promise<Change> {
  const { signatory, signer, drawn, before, field, pdfState } = order;
  if (!pdfState) throw new StalePdfState();
  const { appendSignature } = await import('@esign/pades');
  const { name } = signer;
  const { box, moreBoxes, initials } = field;
  const appearance: Appearance = box
    ? { kind: 'person', name, timeZone: before.timeZone, box, moreBoxes, initials, drawn }
    : { kind: 'hidden', name };

  // Getting the key and the code took time, and the time that is signed must itself be in time.
  const time = clock.now();
  requireTurn(before, field, time);
  const at = time.toISOString();
  const revision = await appendSignature(pdfState, { signer, time, appearance });
  const signed = withField(before, field, { state: 'signed', signedAt: at });
  const { actorId, method, inBatch } = signatory;
  const how = { method, inBatch: inBatch ?? false, certificateSerial: signer.serial };
  return {
    before,
    ...(await afterAppending(signed, revision, at, signer.authority)),
    event: { type: 'signed', at, actorId, actorName: name, ...how }
  };
}
