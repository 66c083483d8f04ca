import type { Box, NewDocument } from '@esign/domain';
import { arranged } from '../placement/arrange';
import { QR_ID, withStamp } from '../placement/marks';
import { fingerprintOf } from '../request';
import { withPeople } from '../signer-edits';
import { blankDocument, blankDraft, type Draft, type DraftFile, type Person } from './draft';

type Unchanged =
  | 'id'
  | 'userId'
  | 'companyId'
  | 'savedAt'
  | 'step'
  | 'order'
  | 'copyRecipients'
  | 'typedRecipients'
  | 'expiryDay';

/** Format 1 held one file, and had no version. */
interface FirstFormat extends Pick<Draft, Unchanged> {
  file: DraftFile;
  title: string;
  signers: (Pick<Person, 'id' | 'fullName' | 'email' | 'verification'> & {
    hidden: boolean;
    box: Box | null;
  })[];
  stamps: Box[];
  qr: Box | null;
  sendKey: string;
  /** The file's key and the request as JSON, or `unknown`. */
  unanswered: string | null;
}

export type StoredDraft = Draft | FirstFormat;

/** Format 1 started the QR 18 points from a corner of page 1, whatever it covered there. */
function wasLeftAlone({ page, x, y, w, h }: Box, { pages: [first] }: DraftFile) {
  const isAtEdge = (start: number, length: number, points: number) =>
    Math.abs(Math.min(start, 1 - start - length) - Math.min(18 / points, 0.05)) < 1e-6;
  return page === 1 && first && isAtEdge(x, w, first.width) && isAtEdge(y, h, first.height);
}

function isAsItWasSent(old: FirstFormat) {
  if (!old.unanswered?.startsWith('[')) return false;
  const [fileKey, sent] = JSON.parse(old.unanswered) as [string, NewDocument];
  const essence = (of: FirstFormat | NewDocument) =>
    JSON.stringify([
      of.title,
      of.order,
      of.copyRecipients,
      of.signers.map(signer => ['id' in signer ? signer.id : signer.signerId, signer.box]),
      [...of.stamps, of.qr].map(spot => [spot?.page, spot?.x, spot?.y])
    ]);
  return fileKey === old.file.key && essence(sent) === essence(old);
}

export function upgraded(stored: StoredDraft): Draft {
  if ('version' in stored) return stored;
  const { file, title, signers, stamps, qr, sendKey, unanswered, ...unchanged } = stored;

  // A document's id is the key of its first try, so a send that got no answer is still found.
  const document = stamps.reduce(
    (so, box) => withStamp(so, box),
    blankDocument(sendKey, title, file)
  );
  const movedQr = qr && !wasLeftAlone(qr, file) ? qr : null;
  for (const { id, box } of [...signers, { id: QR_ID, box: movedQr }]) {
    if (box) document.places[id] = { box, by: 'sender' };
  }

  const draft = withPeople(
    {
      ...blankDraft(stored.id, stored),
      ...unchanged,
      documents: [document],
      seats: signers.map(({ id, hidden }) => ({ id, hidden, initials: false }))
    },
    signers.map(signer => ({ ...signer, awaiting: null, roleCanSign: true, isMember: true }))
  );
  document.unanswered = isAsItWasSent(stored) ? fingerprintOf(document, draft) : unanswered;
  return arranged(draft);
}
