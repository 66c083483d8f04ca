import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { transact, type Tx } from '../../platform/storage/transaction';
import { holdKey } from '../certificates/signing-identity';
import type { Change } from '../documents/change';
import type { Document, Field } from '../documents/document';
import { loadDocuments, lockDocuments } from '../documents/load-documents';
import { readPdfStates } from '../documents/pdf-states';
import { saveChanges } from '../documents/save-changes';
import { findLostFiles } from '../documents/stored-pdf';
import { makeSignature, type Pen, type SignatureOrder } from './make-signature';
import { requireField, requireTurn, type ConfirmedSignatory } from './signatory';

export type Outcome = { ok: true; document: Document } | { ok: false; error: unknown };

/** A signature that is computed, and not yet stored. */
interface Draft extends SignatureOrder {
  change: Change;
}

/** Computes the signatures with no lock held. Then it locks, checks everything again, and commits. */
export async function signInOneCommit(
  services: Services,
  signatory: ConfirmedSignatory,
  pen: (field: Field) => Promise<Pen>,
  ids: string[]
): Promise<Map<string, Outcome>> {
  // In this order: a state that is newer than its document then shows as a change to the document.
  const documents = await loadDocuments(services, ids);
  const states = await readPdfStates(services, ids);
  const lost = await findLostFiles(services, ids);
  const drafts = new Map<string, Draft>();
  const outcomes = await signEach(services, signatory, ids, documents, async (before, field) => {
    const damage = lost.get(before.id);
    if (damage) throw damage;
    const order = {
      signatory,
      ...(await pen(field)),
      before,
      field,
      pdfState: states.get(before.id)
    };
    const change = await makeSignature(services, order);
    drafts.set(before.id, { ...order, change });
    return change;
  });

  const [first] = drafts.values();
  if (!first) return outcomes;
  const stored = await transact(services, tx => store(tx, first, drafts));
  return new Map([...outcomes, ...stored]);
}

async function store(tx: Tx, order: SignatureOrder, drafts: Map<string, Draft>) {
  const { signatory, signer } = order;
  await signatory.hold?.(tx);
  await holdKey(tx, signer);
  const ids = [...drafts.keys()];
  const locked = await lockDocuments(tx, ids);
  const changes: Change[] = [];
  const outcomes = await signEach(tx, signatory, ids, locked, async (before, field) => {
    let change = drafts.get(before.id)?.change;
    if (!change || !isDeepStrictEqual(change.before, before)) {
      // Made again under the lock, where it cannot be overtaken a second time.
      const pdfState = (await readPdfStates(tx, [before.id])).get(before.id);
      change = await makeSignature(tx, { ...order, before, field, pdfState });
    }
    changes.push(change);
    return change;
  });
  await saveChanges(tx, changes);
  return outcomes;
}

/** Calls `sign` for each document that awaits this signatory. One that fails stops no other. */
async function signEach(
  { clock }: Services,
  signatory: ConfirmedSignatory,
  ids: string[],
  documents: Map<string, Document>,
  sign: (document: Document, field: Field) => Promise<Change>
) {
  const outcomes = new Map<string, Outcome>();
  for (const id of ids) {
    try {
      let document = signatory.admit(documents.get(id));
      if (!signatory.covers(id)) throw new ApiError('proof_invalid');
      const field = requireField(document, signatory);
      if (field.state !== 'signed') {
        requireTurn(document, field, clock.now());
        document = (await sign(document, field)).after;
      }
      outcomes.set(id, { ok: true, document });
    } catch (error) {
      outcomes.set(id, { ok: false, error });
    }
  }
  return outcomes;
}
