import type { Tx } from '../../../platform/storage/transaction';
import { hasShownAddress } from '../../signers/show-address';
import { fieldOf, isOverdue, type Document } from '../document';
import { documentUrl, newCopyLink, newSignerLink } from '../links';
import { managersOf, mayBeAsked, mayBeTold, readPeople, type Person } from '../people';
import { findHoldUps, type HoldUp } from '../problems';
import type { DocumentTables } from '../tables';
import { REQUESTS } from './notify';
import { causeOf } from './report-hold-ups';
import type { Entry } from './wording';

type Notice = DocumentTables['notices'];

/** By id, what to say for each of one address's notices that is still true and still theirs. */
export async function entriesOf(tx: Tx, notices: Notice[], documents: Map<string, Document>) {
  const people = await readPeople(
    tx,
    notices.flatMap(({ signerId }) => signerId ?? [])
  );
  const holdUps =
    notices[0]?.kind === 'held_up' ? await findHoldUps(tx, [...documents.values()]) : [];

  const entries = new Map<string, Entry>();
  for (const notice of notices) {
    const document = documents.get(notice.documentId);
    if (!document) continue;
    const person = people.get(notice.signerId ?? '');
    const entry = person
      ? await forSigner(tx, notice, document, person)
      : notice.kind === 'copy'
        ? { document, ...(await newCopyLink(tx, document, notice.email)) }
        : await forManager(tx, notice, document, holdUps);
    if (entry) entries.set(notice.id, entry);
  }
  return entries;
}

/** A member is led to the app. An outsider gets a fresh link of their own. */
export async function signerEntry(tx: Tx, document: Document, person: Person): Promise<Entry> {
  const name = person.fullName;
  if (person.role) return { document, name, link: documentUrl(tx, document) };
  const link = await newSignerLink(tx, document, person);
  return { document, name, link, isPersonal: true, isVeiled: !(await hasShownAddress(tx, person)) };
}

async function forSigner(
  tx: Tx,
  { kind }: Notice,
  document: Document,
  person: Person
): Promise<Entry | undefined> {
  const field = fieldOf(document, person);
  if (kind === 'released') {
    return field
      ? undefined
      : { document, isVeiled: !person.role && !(await hasShownAddress(tx, person)) };
  }
  if (!field) return undefined;
  const party = { document, field, person };
  const stands = REQUESTS.includes(kind)
    ? mayBeAsked(party) && !isOverdue(document, tx.clock.now())
    : mayBeTold(party);
  return stands ? signerEntry(tx, document, person) : undefined;
}

async function forManager(tx: Tx, notice: Notice, document: Document, holdUps: HoldUp[]) {
  if (!(await managersOf(tx, document)).includes(notice.email)) return undefined;
  const entry = { document, link: documentUrl(tx, document) };
  if (notice.kind !== 'held_up') return entry;
  const holdUp = holdUps.find(
    each => each.documentId === document.id && causeOf(each) === notice.cause
  );
  return holdUp && { ...entry, holdUp };
}
