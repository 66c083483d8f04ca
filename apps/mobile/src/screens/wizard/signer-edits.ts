import { foldForSearch, LIMITS } from '@esign/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import {
  OWN_SIGNER,
  type Draft,
  type DraftDocument,
  type Parties,
  type Person,
  type Seat
} from './drafts/draft';

export const peopleOf = (draft: Parties, ids: readonly string[]) =>
  ids.flatMap(id => draft.people[id] ?? []);

/** The people in the signing order, who sign every document of the draft. */
export const commonSignersOf = (draft: Parties) =>
  peopleOf(
    draft,
    draft.seats.map(({ id }) => id)
  );

export const isSeated = (draft: Parties, id: string) => draft.seats.some(seat => seat.id === id);

/** Notes how these people stand now. The same draft comes back if that is no news. */
export function withPeople(draft: Draft, heard: readonly Person[]): Draft {
  const people = { ...draft.people };
  for (const { id, fullName, email, verification, awaiting, roleCanSign, isMember } of heard) {
    people[id] = { id, fullName, email, verification, awaiting, roleCanSign, isMember };
  }
  return replaceEqualDeep(draft.people, people) === draft.people ? draft : { ...draft, people };
}

/** Whom a file's signature block names, apart from the common signers. */
function candidatesOf({ file }: DraftDocument, draft: Parties) {
  return peopleOf(draft, file.named ?? []).filter(({ id }) => !isSeated(draft, id));
}

/** Why a file's signature block does not tell who its own signer is. */
export function doubtAbout(document: DraftDocument, draft: Parties) {
  if (!document.file.named) return 'notRead';
  const [match, rival] = candidatesOf(document, draft);
  if (!match) return 'noneMatch';
  // A common signer's name stands in everyone's contract, and so does that of their namesake.
  const name = foldForSearch(match.fullName);
  const isNamesake = commonSignersOf(draft).some(
    ({ fullName }) => foldForSearch(fullName) === name
  );
  if (rival || isNamesake) return 'severalMatch';
  return draft.widelyNamed.includes(match.id) ? 'namedInMost' : undefined;
}

/** A file's own signers, or undefined while the sender has to say. */
export function ownSignersOf(document: DraftDocument, draft: Parties): string[] | undefined {
  if (document.own) return document.own.filter(id => !isSeated(draft, id));
  if (!isSeated(draft, OWN_SIGNER)) return [];
  return doubtAbout(document, draft)
    ? undefined
    : candidatesOf(document, draft).map(({ id }) => id);
}

export type SeatedPerson = Person & Seat;

const seatFor = (id: string): Seat => ({ id, hidden: false, initials: false });

/** Who signs one document, in order. */
export function signersOf(document: DraftDocument, draft: Parties): SeatedPerson[] {
  const seats = isSeated(draft, OWN_SIGNER) ? draft.seats : [...draft.seats, seatFor(OWN_SIGNER)];
  return seats
    .filter(seat => !document.leftOut.includes(seat.id))
    .flatMap(seat => {
      const ids = seat.id === OWN_SIGNER ? (ownSignersOf(document, draft) ?? []) : [seat.id];
      return peopleOf(draft, ids).map(person => ({ ...seat, ...person }));
    });
}

/** Whom the signature blocks name, most often first. Of several files, only those in more than one. */
export function suggestionsOf(draft: Draft) {
  const mentions = draft.documents.flatMap(({ file }) => file.named ?? []);
  return peopleOf(draft, [...new Set(mentions)])
    .map(person => ({ person, files: mentions.filter(id => id === person.id).length }))
    .filter(({ files }) => files >= Math.min(2, draft.documents.length))
    .sort((a, b) => b.files - a.files);
}

/** Brings `widelyNamed` up to date with the draft's files. */
export function withNamesCounted(draft: Draft): Draft {
  const most = Math.max(1, draft.documents.length / 2);
  const widelyNamed = suggestionsOf(draft).flatMap(({ person, files }) =>
    files > most ? person.id : []
  );
  return { ...draft, widelyNamed };
}

/** A common signer joins before each file's own, if that one signs last. */
export function withSeat(draft: Draft, id: string): Draft {
  if (draft.seats.length >= LIMITS.signers || isSeated(draft, id)) return draft;
  const seats = [...draft.seats];
  seats.splice(seats.at(-1)?.id === OWN_SIGNER ? -1 : seats.length, 0, seatFor(id));
  return { ...draft, seats };
}

export function withoutSeat(draft: Draft, id: string): Draft {
  return { ...draft, seats: draft.seats.filter(seat => seat.id !== id) };
}

export function withSeatChanged(draft: Draft, id: string, change: Partial<Seat>): Draft {
  return {
    ...draft,
    seats: draft.seats.map(seat => (seat.id === id ? { ...seat, ...change } : seat))
  };
}

export function withSeatMoved(draft: Draft, from: number, to: number): Draft {
  const seats = [...draft.seats];
  seats.splice(to, 0, ...seats.splice(from, 1));
  return { ...draft, seats };
}

/** Adds someone to one document of several, or takes them off it. */
export function withSignerOn(
  document: DraftDocument,
  draft: Draft,
  id: string,
  signs: boolean
): DraftDocument {
  const listed = (ids: string[], wanted: boolean) => [
    ...ids.filter(other => other !== id),
    ...(wanted ? [id] : [])
  ];
  if (isSeated(draft, id)) return { ...document, leftOut: listed(document.leftOut, !signs) };
  return { ...document, own: listed(ownSignersOf(document, draft) ?? [], signs) };
}
