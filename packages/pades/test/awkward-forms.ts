import { onePage, spelledPdf, spelledStream } from '../src/testing/spelled';

const FONTS =
  '/DA(/Helv 12 Tf 0 g)/DR<</Font<</Helv<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>>>>>';

export const unicode = (text: string) =>
  `<feff${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;

/** An appearance of 200 by 30 points that shows some words. */
export const face = (words: string, entries = '/BBox[0 0 200 30]') =>
  spelledStream(`BT /Helv 12 Tf 2 10 Td (${words}) Tj ET`, `/Subtype/Form${entries}`);

/**
 * One page with a widget for each set of entries, one under another. `objects` are numbered from 5,
 * for the widgets to refer to.
 */
export function formOf(
  widgets: string[],
  { form = '', page = '', catalog = '', objects = [] } = {}
) {
  const refs = widgets.map((_, index) => `${5 + objects.length + index} 0 R`).join(' ');
  return spelledPdf([
    ...onePage({
      catalog: `/AcroForm<</Fields[${refs}]${FONTS}${form}>>${catalog}`,
      page: `/Annots[${refs}]${page}`,
      content: ''
    }),
    ...objects,
    ...widgets.map((entries, index) => {
      const rect = `[50 ${750 - 36 * index} 250 ${780 - 36 * index}]`;
      return `<</Type/Annot/Subtype/Widget/F 4/T(field ${index})/Rect${rect}${entries}>>`;
    })
  ]);
}
