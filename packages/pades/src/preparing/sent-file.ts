import type { Box } from '@esign/domain';
import { boxesOf, dictsIn, shownRects } from '../reading/annotations';
import { openPdf } from '../reading/open';
import { readPages } from '../reading/pages';
import { QR_RECTS_KEY, readSignatures } from '../reading/signatures';
import { PdfString } from '../syntax/objects';
import { wasAdded } from './added-page';
import { eraseQrs } from './draw-qr';
import { rewrite } from './rewrite';
import { tidyPages } from './tidy-pages';

/** Where a sent file, with its revisions, shows its own QR. */
export function findQr(wholeFile: Uint8Array): Box | undefined {
  const file = openPdf(wholeFile);
  const fields = dictsIn(file, file.dict(file.catalog.get('AcroForm'))?.get('Fields'));
  const seal = fields.findLast(field => {
    const name = field.get('T');
    return name instanceof PdfString && name.spelling.startsWith('(Seal-');
  });
  return boxesOf(file, readPages(file), page =>
    seal ? shownRects(file, page, field => field === seal) : file.array(page.get(QR_RECTS_KEY))
  ).at(-1);
}

/** A prepared file without the QR and the page that preparing added, so that it can be sent anew. */
export function withoutQr(prepared: Uint8Array): Uint8Array {
  const file = openPdf(prepared);
  const pages = readPages(file);
  if (readSignatures(file, pages).signatures.length > 0) return prepared;
  const own = tidyPages(
    file,
    pages.filter(page => !wasAdded(page))
  );
  for (const { dict } of own) eraseQrs(file, dict);
  return rewrite(file).bytes;
}
