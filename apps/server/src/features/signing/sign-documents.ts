import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { readDrawnSignature } from '../accounts/drawn-signature';
import type { Field } from '../documents/document';
import { currentPdfState } from '../documents/pdf-states';
import { StalePdfState, type Pen } from './make-signature';
import { signInOneCommit, type Outcome } from './sign-in-one-commit';
import type { ConfirmedSignatory } from './signatory';
import { createTurns } from './turns';

/** Few enough that storing them keeps no other call waiting. */
export const DOCUMENTS_PER_COMMIT = 25;

/** A few seconds' work. A call that waited much longer would be given up by its caller. */
export const MOST_DOCUMENTS_AT_ONCE = 4000;
let documentsInHand = 0;

// The whole process shares them, as it does its thread. Only PostgreSQL leaves that idle at times.
const turns = { sqlite: createTurns(1), postgres: createTurns(4) };

/**
 * Signs the documents, and stores each signature before it answers. Every document gets an outcome
 * of its own: what stops one does not stop the rest.
 */
export async function signDocuments(
  services: Services,
  signatory: ConfirmedSignatory,
  ids: string[]
): Promise<Map<string, Outcome>> {
  if (documentsInHand + ids.length > MOST_DOCUMENTS_AT_ONCE) throw new ApiError('server_busy');
  documentsInHand += ids.length;
  try {
    return await signInCommits(services, signatory, ids);
  } finally {
    documentsInHand -= ids.length;
  }
}

async function signInCommits(services: Services, signatory: ConfirmedSignatory, ids: string[]) {
  const pen = penOf(services, signatory);
  const outcomes = new Map<string, Outcome>();
  const left = [...new Set(ids)];
  while (left.length > 0) {
    const some = left.splice(0, DOCUMENTS_PER_COMMIT);
    const together = await signInTurn(services, signatory, pen, some).catch((err: unknown) => {
      if (err instanceof ApiError) return;
      services.log.warn({ err }, 'could not store signatures in one commit');
    });
    for (const id of some) {
      const outcome = together?.get(id);
      const isFinal = outcome && (outcome.ok || !(outcome.error instanceof StalePdfState));
      outcomes.set(id, isFinal ? outcome : await signAlone(services, signatory, id, !!outcome));
    }
  }
  return outcomes;
}

export async function signDocument(services: Services, signatory: ConfirmedSignatory, id: string) {
  const outcome = (await signDocuments(services, signatory, [id])).get(id);
  if (!outcome?.ok) throw outcome?.error;
  return outcome.document;
}

/** Fetches it once, and only if there is something to sign. */
function penOf(services: Services, signatory: ConfirmedSignatory) {
  let pen: Promise<Pen> | undefined;
  const fetch = async (field: Field) => ({
    signer: await signatory.identity(services, field),
    drawn: await readDrawnSignature(services, signatory.actorId)
  });
  return (field: Field) => (pen ??= fetch(field));
}

const signInTurn: typeof signInOneCommit = (services, signatory, pen, ids) =>
  turns[services.dialect](ids, () => signInOneCommit(services, signatory, pen, ids));

/** The slow way, for a document whose state must be rebuilt, or whose batch could not be stored. */
async function signAlone(
  services: Services,
  signatory: ConfirmedSignatory,
  id: string,
  isStale: boolean
): Promise<Outcome> {
  try {
    if (isStale) await currentPdfState(services, id);
    const outcomes = await signInTurn(services, signatory, penOf(services, signatory), [id]);
    return outcomes.get(id) ?? { ok: false, error: new ApiError('not_found') };
  } catch (error) {
    return { ok: false, error };
  }
}
