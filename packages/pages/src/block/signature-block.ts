import type { PageSize } from '@esign/domain';
import type { Pdf } from '../pdfium/pdf';
import { sheetsOf, type Sheets } from '../space/sheet';
import { mayBeSameName, nameKey } from './names';
import { pagesAtEnds } from '../pages-at-ends';
import { phrasesOf, type Phrase } from './phrases';
import { isSure } from './place';
import { printedNamesOn, type PrintedName } from './printed-names';
import { signingTablesIn, type SigningTable } from './signing-table';
import { stampPlacesOn, type StampPlace } from './stamp-places';
import { ANNEX } from './vocabulary';

export const pagesToRead = (pageCount: number) => pagesAtEnds(pageCount, { first: 100, last: 20 });

/** A page with more is a table, and only its end is read: looking around each would take long. */
const MOST_PHRASES = 200;

export interface SignatureBlock {
  /** For each signer, where their name is printed, if it is. No two have the same place. */
  names: (PrintedName | undefined)[];
  stampPlaces: StampPlace[];
}

/** The `nameKey` of whatever stands where a signatory's name would. */
export function signatureBlockNames(pdf: Pdf, sizes: readonly PageSize[]): string[] {
  const { names, annexPage } = readPages(
    sheetsOf(pdf, sizes),
    pagesToRead(sizes.length),
    () => true
  );
  const sure = names.filter(isSure);
  const inBody = sure.filter(name => name.page < annexPage);
  const found = inBody.length > 0 ? inBody : sure;
  return [
    ...new Set(found.flatMap(({ keys, mayBeCutShort }) => keys.slice(mayBeCutShort ? 1 : 0)))
  ];
}

export function findSignatureBlock(
  sheets: Sheets,
  pages: readonly number[],
  signers: readonly string[]
): SignatureBlock {
  const keys = signers.map(nameKey);
  const whoMayBe = (key: string) => keys.filter(own => own === key || mayBeSameName(own, key));
  const read = readPages(sheets, pages, key => whoMayBe(key).length > 0);
  const isInBody = (name: PrintedName) => name.page < read.annexPage;
  const unused = new Set(read.names);

  const names = keys.map(key => {
    const isExact = (name: PrintedName) => name.keys.includes(key);
    const isOnlyTheirs = (name: PrintedName) =>
      name.keys.flatMap(whoMayBe).every(own => own === key);
    const [best] = [...unused]
      .filter(name => isExact(name) || isOnlyTheirs(name))
      .sort(
        (a, b) =>
          +isSure(b) - +isSure(a) ||
          +isExact(b) - +isExact(a) ||
          +isInBody(b) - +isInBody(a) ||
          b.signs - a.signs
      );
    if (!best) return undefined;
    unused.delete(best);
    // A name that is spelt otherwise may be someone else's, so the sender is asked to look.
    return isExact(best) ? best : { ...best, signs: 0 };
  });
  return { names, stampPlaces: read.stampPlaces };
}

function readPages(sheets: Sheets, pages: readonly number[], isWanted: (key: string) => boolean) {
  const names: PrintedName[] = [];
  const stampPlaces: StampPlace[] = [];
  let annexPage = Infinity;
  let tables: SigningTable[] = [];
  for (const page of pages) {
    const sheet = sheets(page);
    const phrases = phrasesOf(sheet.print);
    if (page > 1 && phrases.slice(0, 3).some(isAnnexHeading)) annexPage = Math.min(annexPage, page);
    const last = phrases.slice(-MOST_PHRASES);
    tables = signingTablesIn(last, tables);
    names.push(...printedNamesOn(sheet, last, tables, isWanted));
    stampPlaces.push(...stampPlacesOn(sheet, last));
  }
  return { names, stampPlaces, annexPage };
}

const isAnnexHeading = ({ text, folded }: Phrase) =>
  ANNEX.test(folded) && /^\p{Lu}/u.test(text) && text.length < 70 && !text.endsWith('.');
