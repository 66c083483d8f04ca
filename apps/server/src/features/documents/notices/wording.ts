import { problemToWord, rejectMessage, type Language } from '@esign/domain';
import type { MailText } from '../../../platform/mail/queue-mail';
import type { Document } from '../document';
import { formatTime } from '../format-time';
import type { HoldUp } from '../problems';
import type { NoticeKind } from '../tables';
import { PHRASES, type Facts } from './phrases';

/** What a mail says of one document. */
export interface Entry {
  document: Document;
  /** A signer's name, to greet them by. */
  name?: string;
  link?: string;
  linkEnd?: string;
  /** The link works without signing in. */
  isPersonal?: boolean;
  /** The address may be a stranger's, so the mail holds none of the document's own words. */
  isVeiled?: boolean;
  holdUp?: HoldUp;
}

export const MOST_LISTED = 50;

function factsOf({ document, isVeiled, linkEnd, holdUp }: Entry, language: Language): Facts {
  const phrases = PHRASES[language];
  return {
    title: isVeiled ? phrases.aDocument : `“${document.title}”`,
    sender: document.senderName,
    company: document.companyName,
    until: formatTime(linkEnd ?? document.expiresAt, document.timeZone, language),
    rejecter: document.fields.find(field => field.state === 'rejected')?.fullName ?? '',
    problem: holdUp ? phrases.problems[problemToWord(holdUp.problem, document.status)](holdUp) : ''
  };
}

/** What people typed, each in a paragraph of its own. */
function remarksOf(kind: NoticeKind, { document, holdUp }: Entry, language: Language) {
  const { note, reason } = PHRASES[language];
  const person = holdUp?.problem === 'identity_rejected' ? holdUp.party?.person : undefined;
  return [
    (kind === 'turn' || kind === 'reminder') &&
      document.note &&
      note(document.senderName, document.note),
    kind === 'rejected' && document.rejectReason && reason(document.rejectReason),
    person?.rejectCode && reason(rejectMessage(person.rejectCode, language, person.rejectNote))
  ];
}

const paragraphsOf = (kind: NoticeKind, entry: Entry, language: Language) => [
  PHRASES[language].kinds[kind].says(factsOf(entry, language)),
  ...(entry.isVeiled ? [] : remarksOf(kind, entry, language)),
  entry.isPersonal && PHRASES[language].personalLink,
  entry.link
];

function inBoth(
  write: (language: Language) => { subject: string; paragraphs: unknown[] }
): MailText {
  const written = (language: Language) => {
    const { subject, paragraphs } = write(language);
    return { subject, paragraphs: paragraphs.filter(Boolean).map(String) };
  };
  return { id: written('id'), en: written('en') };
}

/** The subjects are joined, Indonesian first, so only that one names the title. */
function subjectOf(kind: NoticeKind, first: Entry, count: number, language: Language) {
  const { kinds, documents } = PHRASES[language];
  const { subject } = kinds[kind];
  if (count > 1) return `${subject}: ${documents(count)}`;
  const { title, companyName } = first.document;
  return language === 'id' ? `${subject}: ${first.isVeiled ? companyName : title}` : subject;
}

export function noticeMail(
  kind: NoticeKind,
  first: Entry,
  entries: Entry[],
  listLink: string
): MailText {
  const count = new Set(entries.map(entry => entry.document)).size;
  return inBoth(language => {
    const phrases = PHRASES[language];
    return {
      subject: subjectOf(kind, first, count, language),
      paragraphs: [
        first.name && phrases.greeting(first.name),
        ...(count > 1 ? [phrases.several(count, first.document.companyName), listLink] : []),
        ...entries.slice(0, MOST_LISTED).flatMap(entry => paragraphsOf(kind, entry, language)),
        entries.length > MOST_LISTED && phrases.more(entries.length - MOST_LISTED)
      ]
    };
  });
}

export const verifiedMail = (name: string, company: string, waiting: Entry[]): MailText =>
  inBoth(language => {
    const { greeting, verified } = PHRASES[language];
    return {
      subject: verified.subject,
      paragraphs: [
        greeting(name),
        verified.says(company, waiting.length),
        ...waiting.flatMap(entry => paragraphsOf('turn', entry, language))
      ]
    };
  });
