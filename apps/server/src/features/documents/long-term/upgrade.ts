import { isOpen } from '@esign/domain';
import type { Revision } from '@esign/pades';
import { DAY, HOUR, instant } from '../../../platform/clock';
import { enqueue, type Job } from '../../../platform/jobs/job';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/storage/transaction';
import { sealIdentity, type SigningIdentity } from '../../certificates/signing-identity';
import type { Document } from '../document';
import { loadDocument, lockDocument } from '../load-documents';
import { currentPdfState } from '../pdf-states';
import { saveChanges } from '../save-changes';

/** Then the lane's other jobs get their turn. */
const FILES_PER_RUN = 20;
/** How long before a signer's certificate runs out an open document stops waiting for completion. */
const MARGIN = 14 * DAY;

/** Gives long-term validation to the files that were signed without it. A migration starts it. */
export const upgradeFilesJob: Job = {
  name: 'upgrade-files',
  lane: 'slow',
  async run(services) {
    const { db, clock, log } = services;
    const waiting = db
      .selectFrom('fileUpgrades')
      .select(['documentId', 'dueAt'])
      .where('dueAt', 'is not', null)
      .$narrowType<{ dueAt: string }>()
      .orderBy('dueAt')
      .limit(FILES_PER_RUN);
    for (const { documentId } of await waiting.where('dueAt', '<=', instant(clock)).execute()) {
      await upgrade(services, await loadDocument(services, documentId)).catch((err: unknown) => {
        log.error({ err, documentId }, 'could not add long-term validation to a file');
        return lookAgain(services, documentId, instant(clock, HOUR));
      });
    }

    const next = await waiting.executeTakeFirst();
    if (!next) return;
    const delay = Math.max(0, Date.parse(next.dueAt) - clock.now().getTime());
    await transact(services, tx => enqueue(tx, upgradeFilesJob, null, { delay }));
  }
};

/** The revision at which a document was completed before it had long-term validation, if it was. */
export async function formerlyCompleteRevision({ db }: Services, documentId: string) {
  const row = await db
    .selectFrom('fileUpgrades')
    .select('completeRevision')
    .where('documentId', '=', documentId)
    .executeTakeFirst();
  return row?.completeRevision ?? undefined;
}

/** A completed document with its final file, even if the job has not reached it yet. */
export async function upgradedDocument(services: Services, document: Document): Promise<Document> {
  if (document.revision !== (await formerlyCompleteRevision(services, document.id)))
    return document;
  await upgrade(services, document);
  return loadDocument(services, document.id);
}

async function upgrade(services: Services, { id, status, revision }: Document): Promise<void> {
  if (status !== 'completed' && !isOpen(status)) return lookAgain(services, id, null);
  if (status === 'completed' && revision !== (await formerlyCompleteRevision(services, id))) {
    return lookAgain(services, id, null);
  }

  const { untimedUntil } = await import('@esign/pades');
  const state = await currentPdfState(services, id);
  const seal = await sealIdentity(services);
  if (isOpen(status)) {
    // Completion does the same, and pyHanko misjudges signatures that follow a document timestamp.
    const latest = untimedUntil(state, seal.authority) - MARGIN;
    if (latest > services.clock.now().getTime()) {
      return lookAgain(services, id, latest === Infinity ? null : new Date(latest).toISOString());
    }
  }

  const appended = await protection(services, state, seal);
  await transact(services, async tx => {
    const before = await lockDocument(tx, id);
    if (before.revision !== revision) return;
    await saveChanges(tx, [{ before, after: { ...before, revision: revision + 1 }, appended }]);
    await lookAgain(tx, id, null);
  });
}

/** Such a file may still hold a form, and only a signature can lock that. */
async function protection(
  { clock }: Services,
  state: string,
  signer: SigningIdentity
): Promise<Revision> {
  const pades = await import('@esign/pades');
  if (!pades.hasUnlockedFields(state)) return pades.appendArchiveTimestamp(state, signer.authority);
  const appearance = { kind: 'seal' } as const;
  const sealed = await pades.appendSignature(state, { signer, time: clock.now(), appearance });
  const archived = await pades.appendArchiveTimestamp(sealed.state, signer.authority);
  return pades.joinRevisions(sealed, archived);
}

async function lookAgain({ db }: Services, documentId: string, dueAt: string | null) {
  await db
    .updateTable('fileUpgrades')
    .set({ dueAt })
    .where('documentId', '=', documentId)
    .execute();
}
