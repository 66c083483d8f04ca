import { isOpen } from '@esign/domain';
import type { Revision } from '@esign/pades';
import { HOUR, instant } from '../../../platform/clock';
import { enqueue, type Job } from '../../../platform/jobs/job';
import type { Services } from '../../../platform/services';
import { transact } from '../../../platform/storage/transaction';
import { sealIdentity } from '../../certificates/signing-identity';
import type { Document } from '../document';
import { loadDocument, lockDocument } from '../load-documents';
import { currentPdfState } from '../pdf-states';
import { saveChanges } from '../save-changes';
import type { FileUpgradeRow } from './tables';

/** Then the lane's other jobs get their turn. */
const FILES_PER_RUN = 20;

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
        return note(services, documentId, { dueAt: instant(clock, HOUR) });
      });
    }

    const next = await waiting.executeTakeFirst();
    if (!next) return;
    const delay = Math.max(0, Date.parse(next.dueAt) - clock.now().getTime());
    await transact(services, tx => enqueue(tx, upgradeFilesJob, null, { delay }));
  }
};

export async function formerRevisionOf({ db }: Services, documentId: string) {
  const row = await db
    .selectFrom('fileUpgrades')
    .select('formerRevision')
    .where('documentId', '=', documentId)
    .executeTakeFirst();
  return row?.formerRevision ?? undefined;
}

/** A completed document with its final file, even if the job has not reached it yet. */
export async function upgradedDocument(services: Services, document: Document): Promise<Document> {
  if (document.revision !== (await formerRevisionOf(services, document.id))) return document;
  await upgrade(services, document);
  return loadDocument(services, document.id);
}

async function upgrade(services: Services, { id, status, revision }: Document): Promise<void> {
  if (status !== 'completed' && !isOpen(status)) return note(services, id, { dueAt: null });
  if (status === 'completed' && revision !== (await formerRevisionOf(services, id))) {
    return note(services, id, { dueAt: null });
  }

  const appended = await protection(services, await currentPdfState(services, id));
  await transact(services, async tx => {
    const before = await lockDocument(tx, id);
    if (before.revision !== revision) return;
    await saveChanges(tx, [{ before, after: { ...before, revision: revision + 1 }, appended }]);
    await note(tx, id, { formerRevision: revision, dueAt: null });
  });
}

/** Such a file may still hold a form, and only a signature can lock that. */
async function protection(services: Services, state: string): Promise<Revision> {
  const signer = await sealIdentity(services);
  const pades = await import('@esign/pades');
  if (!pades.hasUnlockedFields(state)) return pades.appendArchiveTimestamp(state, signer.authority);
  const appearance = { kind: 'seal' } as const;
  const sealed = await pades.appendSignature(state, {
    signer,
    time: services.clock.now(),
    appearance
  });
  const archived = await pades.appendArchiveTimestamp(sealed.state, signer.authority);
  return pades.joinRevisions(sealed, archived);
}

async function note({ db }: Services, documentId: string, values: Partial<FileUpgradeRow>) {
  await db.updateTable('fileUpgrades').set(values).where('documentId', '=', documentId).execute();
}
