import { can } from '@esign/domain';
import type { Services } from '../../platform/services';
import { leftSince, signersWithRoles } from '../signers/find-signer';
import type { Document, Field } from './document';

/** Signer records by id, each with its `role` if an active member holds it. */
export async function readPeople({ db }: Services, signerIds: string[]) {
  const rows = await signersWithRoles(db)
    .leftJoin('mails', 'mails.id', 'signers.mailId')
    .selectAll('signers')
    .select(['memberships.role', 'mails.failedAt as invitationFailedAt'])
    .where('signers.id', 'in', ['', ...new Set(signerIds)])
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export type Person = NonNullable<ReturnType<Awaited<ReturnType<typeof readPeople>>['get']>>;

/** One signer of one document. */
export interface Party {
  document: Document;
  field: Field;
  person: Person;
}

export async function partiesTo(services: Services, documents: Document[]): Promise<Party[]> {
  const places = documents.flatMap(document => document.fields.map(field => ({ document, field })));
  const people = await readPeople(
    services,
    places.map(({ field }) => field.signerId)
  );
  return places.flatMap(place => {
    const person = people.get(place.field.signerId);
    return person ? { ...place, person } : [];
  });
}

/** The document was addressed to them as a member, which they no longer are. */
export const hasLeft = ({ person, field }: Party): boolean =>
  person.role === null && leftSince(person, field.addressedAt);

/** An outsider hears of a document only once they are verified. */
export const mayBeTold = (party: Party): boolean =>
  party.person.role !== null || (party.person.verification === 'verified' && !hasLeft(party));

export const mayBeAsked = (party: Party): boolean =>
  party.field.state === 'ready' && mayBeTold(party) && can(party.person.role ?? 'signer', 'sign');

/** Who gets the sender's mail: the sender, or else the admins who stand in. */
export async function managersOf({ db }: Services, document: Document): Promise<string[]> {
  if (document.senderCanSend) return [document.senderEmail];
  const admins = await db
    .selectFrom('memberships')
    .select('email')
    .where('companyId', '=', document.companyId)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .execute();
  return admins.map(admin => admin.email);
}
