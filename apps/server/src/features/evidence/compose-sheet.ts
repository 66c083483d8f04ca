import { fillWording, type DocumentEvent, type Wording, type WordingValues } from '@esign/domain';
import type { Line, Section, Sheet } from './draw-sheet';
import type { Evidence, SignerEvidence } from './gather-evidence';
import { EVENTS, WORDS } from './wording';

type Clock = (instant: string | Date) => string;

const strong = (text: string): Line => ({ text, style: 'strong' });
const plain = (text: string): Line => ({ text, style: 'plain' });
const faint = (text: string): Line => ({ text, style: 'faint' });

/** Indonesian, with English under it. */
const stacked = (wording: Wording, values?: WordingValues) => [
  plain(fillWording(wording, 'id', values)),
  faint(fillWording(wording, 'en', values))
];

const sideBySide = (wording: Wording, values?: WordingValues) =>
  stacked(wording, values)
    .map(({ text }) => text)
    .join(' / ');

const fact = (label: Wording, ...value: Line[]) => ({
  label: stacked(label),
  value: value.length > 0 ? value : stacked(WORDS.notRecorded)
});

/** The lines for what is known, and none for what is not. */
const given = <T>(value: T | null, lines: (value: T) => Line | Line[]) =>
  value === null ? [] : [lines(value)].flat();

/** To the second, in a form that reads the same in both languages: "2027-01-06 14:05:09 GMT+7". */
function clockIn(timeZone: string): Clock {
  const options = {
    timeZone,
    timeZoneName: 'shortOffset',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit'
  } as const;
  const format = new Intl.DateTimeFormat('sv', options);
  return instant => format.format(new Date(instant));
}

function documentSection({ document, sha256, size }: Evidence, time: Clock): Section {
  const serials = document.stamps.map(({ serial }) => serial).join(', ');
  return {
    heading: sideBySide(WORDS.document),
    rows: [
      fact(WORDS.documentTitle, strong(document.title)),
      fact(WORDS.company, plain(document.companyName)),
      fact(WORDS.sender, plain(document.senderName), faint(document.senderEmail)),
      fact(WORDS.completed, ...given(document.completedAt, at => plain(time(at)))),
      fact(WORDS.documentId, plain(document.id)),
      fact(WORDS.file, ...stacked(WORDS.extent, { pages: document.pageCount, bytes: size })),
      fact(WORDS.hash, { text: sha256, style: 'code' }),
      ...(serials ? [fact(WORDS.stamps, plain(serials))] : [])
    ]
  };
}

function signerSection(signer: SignerEvidence, number: number, time: Clock): Section {
  const { verifier, submitterEmail, viewedAt, signedAt } = signer;
  const moment = (at: string | null) => given(at, known => plain(time(known)));
  const reviewer = { name: `${signer.reviewerName} (${signer.reviewerEmail})` };
  const registration = submitterEmail
    ? stacked(WORDS.registeredBy, { name: `${signer.submitterName} (${submitterEmail})` })
    : stacked(WORDS.registeredSelf);
  const viewedFirst = viewedAt !== null && signedAt !== null && viewedAt <= signedAt;
  return {
    heading: sideBySide(WORDS.signer, { number }),
    rows: [
      fact(WORDS.name, strong(signer.fullName), plain(signer.email)),
      ...(verifier && verifier !== 'demo' ? [fact(WORDS.registration, ...registration)] : []),
      fact(
        WORDS.identity,
        ...given(verifier, by => [
          ...stacked(WORDS.verifiers[by], reviewer),
          ...moment(signer.decidedAt)
        ])
      ),
      fact(
        WORDS.certificate,
        ...given(signer.certificateSerial, text => ({ text, style: 'code' }))
      ),
      fact(WORDS.viewed, ...moment(viewedAt), ...(viewedFirst ? [] : stacked(WORDS.notViewed))),
      fact(WORDS.signed, ...moment(signedAt)),
      fact(WORDS.method, ...given(signer.method, method => stacked(WORDS.methods[method]))),
      fact(
        WORDS.manner,
        ...given(signer.inBatch, inBatch => stacked(inBatch ? WORDS.inBatch : WORDS.singly))
      )
    ]
  };
}

function eventRow({ type, at, actorName, method, inBatch, from, to }: DocumentEvent, time: Clock) {
  const change = [from, to]
    .filter(side => side !== null)
    .map(side => (type === 'extended' ? time(side) : side));
  return {
    label: [plain(time(at))],
    value: [
      plain([sideBySide(EVENTS[type]), actorName].filter(Boolean).join(': ')),
      ...given(method, known => faint(sideBySide(WORDS.methods[known]))),
      ...(inBatch ? [faint(sideBySide(WORDS.inBatch))] : []),
      ...(change.length > 0 ? [faint(change.join(' → '))] : [])
    ]
  };
}

/** What the sheet says, in both languages. */
export function composeSheet(evidence: Evidence): Sheet {
  const { document, signers, events, issuedAt } = evidence;
  const time = clockIn(document.timeZone);
  return {
    title: WORDS.title,
    footer: `eSign Business · ${document.id}`,
    issuedAt,
    sections: [
      documentSection(evidence, time),
      ...signers.map((signer, index) => signerSection(signer, index + 1, time)),
      { heading: sideBySide(WORDS.timeline), rows: events.map(event => eventRow(event, time)) },
      {
        heading: sideBySide(WORDS.about),
        rows: [
          fact(WORDS.issued, plain(time(issuedAt))),
          fact(WORDS.seal, ...stacked(WORDS.sealed))
        ]
      }
    ]
  };
}
