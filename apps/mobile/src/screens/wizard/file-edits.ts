import { LIMITS, tidyLine } from '@esign/domain';
import {
  blankDocument,
  isLot,
  OWN_SIGNER,
  type Draft,
  type DraftDocument,
  type DraftFile
} from './drafts/draft';
import { carriedToFile } from './placement/arrange';
import { withStampCount } from './placement/marks';
import { isSeated, signersOf, withNamesCounted, withSeat } from './signer-edits';

function titleFromFileName(name: string) {
  const words = tidyLine(
    name
      .trim()
      .replace(/(\.docx?|\.xlsx?)?(\.pdf)+$/i, '')
      .replace(/_+/g, ' ')
  );
  return tidyLine(words.slice(0, LIMITS.titleLength));
}

/** It gets as many stamps as the file before it. From the second on, each has its own signer. */
export function withFileAdded(draft: Draft, id: string, file: DraftFile): Draft {
  const added = withStampCount(
    blankDocument(id, titleFromFileName(file.name), file),
    draft.documents.at(-1)?.stamps.length ?? 0
  );
  const before = draft.documents.length === 1 ? asLot(draft) : draft;
  return withNamesCounted({ ...before, documents: [...before.documents, added] });
}

function asLot(draft: Draft): Draft {
  const own = draft.seats.filter(seat => seat.ofThisFile).map(({ id }) => id);
  const documents = draft.documents.map(only => ({ ...only, own: own.length > 0 ? own : null }));
  return withSeat(
    { ...draft, documents, seats: draft.seats.filter(seat => !seat.ofThisFile) },
    OWN_SIGNER
  );
}

/**
 * A title follows the file's name until the sender has written their own. A signer who was chosen
 * for the old file alone does not get the new one.
 */
export function withFileReplaced(document: DraftDocument, file: DraftFile): DraftDocument {
  const { title } = document;
  const isOwn = title.trim() !== '' && title !== titleFromFileName(document.file.name);
  return {
    ...carriedToFile(document, file),
    title: isOwn ? title : titleFromFileName(file.name),
    own: null
  };
}

/** The last one left becomes an ordinary draft, with all of its people in the signing order. */
export function withoutDocument(draft: Draft, id: string): Draft {
  const rest = {
    ...draft,
    opened: null,
    documents: draft.documents.filter(each => each.id !== id)
  };
  const [last] = rest.documents;
  if (!last || isLot(rest)) return withNamesCounted(rest);
  return {
    ...rest,
    run: null,
    seats: signersOf(last, draft).map(({ id, hidden, initials }) => ({
      id,
      hidden,
      initials,
      ofThisFile: !isSeated(draft, id)
    })),
    documents: [{ ...last, own: null, leftOut: [] }]
  };
}

/** Notes what has been learnt about a file, if it is still in the draft. */
export function withFileFacts(draft: Draft, key: string, facts: Partial<DraftFile>): Draft {
  const documents = draft.documents.map(each =>
    each.file.key === key ? { ...each, file: { ...each.file, ...facts } } : each
  );
  return withNamesCounted({ ...draft, documents });
}
