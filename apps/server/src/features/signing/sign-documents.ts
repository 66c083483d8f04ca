import type { Appearance } from '@esign/pades';
import type { SigningIdentity } from '../certificates/signing-identity';
import { settle, withField, type Document, type Field } from '../documents/document';
import { lockDocuments } from '../documents/load-documents';
import { currentPdfState, readPdfStates } from '../documents/pdf-states';
import type { Change } from '../documents/change';
import { saveChanges } from '../documents/save-changes';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact, type Tx } from '../../platform/storage/transaction';
import { requireField, requireTurn, type Signatory } from './signatory';

/** A signatory who has just proved who they are. */
export interface ConfirmedSignatory extends Signatory {
  method: 'otp' | 'biometric';
  covers(documentId: string): boolean;
  /** Their key and certificate. Throws if they have none that may be used. */
  identity(tx: Tx, field: Field): Promise<SigningIdentity>;
}

export type Outcome = { ok: true; document: Document } | { ok: false; error: unknown };

class StalePdfState extends Error {}

/**
 * Signs each document in turn, and stores them all in one commit before it answers. Every document
 * gets an outcome of its own: what stops one does not stop the rest.
 */
export async function signDocuments(
  services: Services,
  signatory: ConfirmedSignatory,
  ids: string[]
): Promise<Map<string, Outcome>> {
  const unique = [...new Set(ids)];
  const together = await transact(services, tx => signInOneCommit(tx, signatory, unique)).catch(
    (err: unknown) => {
      services.log.warn({ err }, 'could not store signatures in one commit');
      return undefined;
    }
  );

  const outcomes = new Map<string, Outcome>();
  for (const id of unique) {
    const outcome = together?.get(id);
    const isFinal = outcome && (outcome.ok || !(outcome.error instanceof StalePdfState));
    outcomes.set(id, isFinal ? outcome : await signAlone(services, signatory, id, !!outcome));
  }
  return outcomes;
}

export async function signDocument(services: Services, signatory: ConfirmedSignatory, id: string) {
  const outcome = (await signDocuments(services, signatory, [id])).get(id);
  if (!outcome?.ok) throw outcome?.error;
  return outcome.document;
}

/** The slow way, for a document whose state must be rebuilt, or whose batch could not be stored. */
async function signAlone(
  services: Services,
  signatory: ConfirmedSignatory,
  id: string,
  isStale: boolean
): Promise<Outcome> {
  try {
    if (isStale) await currentPdfState(services, id);
    const outcomes = await transact(services, tx => signInOneCommit(tx, signatory, [id]));
    return outcomes.get(id) ?? { ok: false, error: new ApiError('not_found') };
  } catch (error) {
    return { ok: false, error };
  }
}

async function signInOneCommit(tx: Tx, signatory: ConfirmedSignatory, ids: string[]) {
  const documents = await lockDocuments(tx, ids);
  const states = await readPdfStates(tx, ids);
  const outcomes = new Map<string, Outcome>();
  const changes: Change[] = [];
  let identity: Promise<SigningIdentity> | undefined;

  // Nothing is written in this loop, so a document that fails in it leaves no trace.
  for (const id of ids) {
    try {
      let document = signatory.admit(documents.get(id));
      if (!signatory.covers(id)) throw new ApiError('proof_invalid');
      const field = requireField(document, signatory);
      if (field.state !== 'signed') {
        requireTurn(document, field, tx.clock.now());
        const signer = await (identity ??= signatory.identity(tx, field));
        const change = await addSignature(
          tx,
          document,
          field,
          { ...signatory, signer },
          states.get(id)
        );
        changes.push(change);
        document = change.after;
      }
      outcomes.set(id, { ok: true, document });
    } catch (error) {
      outcomes.set(id, { ok: false, error });
    }
  }
  await saveChanges(tx, changes);
  return outcomes;
}

async function addSignature(
  { clock }: Tx,
  before: Document,
  field: Field,
  { signer, actorId, method }: ConfirmedSignatory & { signer: SigningIdentity },
  pdfState: string | undefined
): Promise<Change> {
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
  return {
    before,
    after: settle({ ...signed, revision: before.revision + 1 }),
    appended,
    event: { type: 'signed', at, actorId, actorName: name, method }
  };
}
