import { foldForSearch } from '@esign/domain';
import { instant } from '../../../platform/clock';
import type { Job } from '../../../platform/jobs/job';
import { queueMail } from '../../../platform/mail/queue-mail';
import { mailFailed } from '../../../platform/mail/send-mail-job';
import type { Services } from '../../../platform/services';
import { contains } from '../../../platform/storage/contains';
import { transact, type Tx } from '../../../platform/storage/transaction';
import { signerByEmail } from '../../signers/find-signer';
import { personChanged } from '../../signers/person-changed';
import type { SignerRow } from '../../signers/tables';
import { isOverdue } from '../document';
import { writeSearchTexts } from '../listing/search-texts';
import { bothShelves, person, type ShelfName } from '../listing/shelves';
import { lockDocuments, withEachLocked } from '../load-documents';
import { mayBeAsked, partiesTo } from '../people';
import { askSigners } from './announce';
import { signerEntry } from './entries';
import { reportHoldUps } from './report-hold-ups';
import { MOST_LISTED, verifiedMail, type Entry } from './wording';

type Someone = Pick<SignerRow, 'companyId' | 'email'>;

const documentsOf = ({ db }: Services, { companyId, email }: Someone, names: ShelfName[]) =>
  db
    .selectFrom('shelfEntries')
    .innerJoin('documents', 'documents.number', 'shelfEntries.number')
    .select('documents.id')
    .where(
      'shelf',
      'in',
      names.flatMap(name => bothShelves(person(companyId, email), name))
    );

const idsOf = async (query: { execute(): Promise<{ id: string }[]> }) =>
  (await query.execute()).map(({ id }) => id);

async function reviewOpenDocuments(services: Services, someone: Someone) {
  const ids = await idsOf(documentsOf(services, someone, ['to_sign', 'waiting']));
  await withEachLocked(services, ids, askSigners);
}

/** The mail stands in for the "Please sign" of each document that it lists. */
async function mailVerified(tx: Tx, signer: SignerRow, submissionId: string) {
  const ids = await idsOf(documentsOf(tx, signer, ['to_sign']).limit(MOST_LISTED));
  const documents = [...(await lockDocuments(tx, ids)).values()];
  const waiting: Entry[] = [];
  for (const party of await partiesTo(
    tx,
    documents.filter(each => !isOverdue(each, tx.clock.now()))
  )) {
    if (party.person.id === signer.id && mayBeAsked(party)) {
      waiting.push(await signerEntry(tx, party.document, party.person));
    }
  }

  const company = await tx.db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', signer.companyId)
    .executeTakeFirstOrThrow();
  const text = verifiedMail(signer.fullName, company.name, waiting);
  const mailId = await queueMail(tx, { to: signer.email, event: `verified:${submissionId}`, text });
  if (!mailId || waiting.length === 0) return;
  await tx.db
    .updateTable('notices')
    .set({ mailId, bundle: null, createdAt: instant(tx.clock) })
    .where(
      'documentId',
      'in',
      waiting.map(({ document }) => document.id)
    )
    .where('email', '=', signer.email)
    .where('kind', '=', 'turn')
    .execute();
}

/** Someone who registers may correct the name that they were invited under. */
async function searchByPresentName(services: Services, signer: SignerRow) {
  const stale = documentsOf(services, signer, ['all'])
    .innerJoin('searchTexts', 'searchTexts.number', 'documents.number')
    .where('searchTexts.companyId', '=', signer.companyId)
    .where(eb => eb.not(contains('text', foldForSearch(signer.fullName))));
  await withEachLocked(services, await idsOf(stale), writeSearchTexts);
}

export const personChangedJob: Job<NonNullable<typeof personChanged.payload>> = {
  ...personChanged,
  async run(services, { companyId, email, verifiedSubmission }) {
    const signer = await signerByEmail(services, companyId, email);
    if (verifiedSubmission && signer?.verification === 'verified') {
      await transact(services, tx => mailVerified(tx, signer, verifiedSubmission));
    }
    await reviewOpenDocuments(services, { companyId, email });
    if (signer) await searchByPresentName(services, signer);
  }
};

export const mailFailedJob: Job<string> = {
  ...mailFailed,
  async run(services, mailId) {
    const carried = services.db
      .selectFrom('notices')
      .select('documentId as id')
      .where('mailId', '=', mailId);
    await withEachLocked(services, await idsOf(carried), reportHoldUps);

    const invited = await services.db
      .selectFrom('signers')
      .select(['companyId', 'email'])
      .where('mailId', '=', mailId)
      .executeTakeFirst();
    if (invited) await reviewOpenDocuments(services, invited);
  }
};
