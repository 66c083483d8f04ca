import { latin1 } from '../syntax/bytes';
import { Byte } from '../syntax/lexer';
import { Malformed } from '../syntax/malformed';
import { PdfRef } from '../syntax/objects';
import type { Flaw } from '../syntax/parser';
import { findHeader } from './open';
import type { Page } from './pages';
import type { PdfFile } from './pdf-file';
import { walkReferences } from './walk';

/** Acrobat's limit is 8,388,607. This leaves room for the signatures to come. */
const HIGHEST_ID = 8_000_000;

/** A viewer would show such a page with a part missing, and say nothing. */
export function checkNothingDrawnIsLost(file: PdfFile, pages: Page[]): void {
  const drawn = pages.flatMap(page => [
    page.dict.get('Contents'),
    page.attributes.get('Resources')
  ]);
  walkReferences(file, drawn, (ref, isLost) => {
    if (isLost) throw new Malformed(`Object ${ref.id} of a page is unreadable`);
  });
}

/**
 * A signed file cannot be mended, and once it has a second signature validators read all of it, to
 * see what changed after the first. So it must have nothing that stops them. Minor flaws are let
 * through in the first `signedLength` bytes, which are as a signer left them.
 */
export function checkSignableAsItIs(file: PdfFile, pages: Page[], signedLength: number): void {
  const { bytes, index, trailer } = file;
  const canAppend =
    file.lastSection &&
    file.nextId < HIGHEST_ID &&
    trailer.get('Root') instanceof PdfRef &&
    pages.every(({ ref }) => ref) &&
    /^%PDF-\d\.\d/.test(latin1(bytes.subarray(findHeader(bytes)), 0, 8));
  if (!canAppend) throw new Malformed('Repairing the file would break its signatures');

  const check = (part: string, flaw: Flaw | undefined, position: number) => {
    if (flaw && !(flaw.minor && position < signedLength)) {
      throw new Malformed(`${part} has ${flaw.cause}, and repair would break the signatures`);
    }
  };
  index.flaws?.forEach((flaw, position) => check('A cross-reference section', flaw, position));

  const fields = file.array(file.dict(file.catalog.get('AcroForm'))?.get('Fields'));
  if (fields.some(field => !file.dict(field) && file.resolve(field) !== null)) {
    check('The form', { cause: 'a field that is no dictionary' }, 0);
  }

  walkReferences(file, [trailer], (ref, isLost) => {
    const own = index.locations.get(ref.id);
    const holderId = own && 'containerId' in own ? own.containerId : ref.id;
    const holder = index.locations.get(holderId);
    if (!holder || !('position' in holder)) return;
    const part = `Object ${ref.id}`;
    if (isLost) check(part, { cause: 'no readable value' }, holder.position);
    check(part, file.flaws.get(ref.id) ?? file.flaws.get(holderId), holder.position);
    // Where the reference itself lies is not known, so it counts as lying at the end.
    if (ref.generation !== (own === holder ? holder.generation : 0)) {
      check(part, { cause: 'two generations', minor: true }, bytes.lastIndexOf(Byte.percent));
    }
  });
}
