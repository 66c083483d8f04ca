import type { Wording } from '@esign/domain';
import type { Font } from 'fontkit';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

const INK = '#111827';
const GREY = '#596071';
const BLUE = '#0A5BA8';
const RULE = '#DCDDE4';

const STYLES = {
  title: { weight: 'semibold', size: 18, colour: INK },
  subtitle: { weight: 'medium', size: 12, colour: GREY },
  heading: { weight: 'semibold', size: 10.5, colour: BLUE },
  strong: { weight: 'semibold', size: 10, colour: INK },
  plain: { weight: 'medium', size: 8.5, colour: INK },
  faint: { weight: 'medium', size: 7.5, colour: GREY },
  /** Small enough that any SHA-256 keeps to one line. */
  code: { weight: 'semibold', size: 8, colour: INK }
};

const MARGIN = 48;
const RIGHT = 595.28 - MARGIN;
const LABEL = { x: MARGIN, width: 128 };
const VALUE = { x: MARGIN + 136, width: RIGHT - MARGIN - 136 };
const WHOLE = { x: MARGIN, width: RIGHT - MARGIN };
const PADDING = 3.5;
const HEADING_HEIGHT = 36;
/** A section up to this tall, such as a signer's, is not split between pages. */
const KEPT_TOGETHER = 300;

export interface Line {
  text: string;
  style: keyof typeof STYLES;
}

export interface Section {
  heading: string;
  rows: { label: Line[]; value: Line[] }[];
}

export interface Sheet {
  title: Wording;
  footer: string;
  issuedAt: Date;
  sections: Section[];
}

async function readFont(weight: string) {
  const path = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`
  );
  return (await import('fontkit')).create(await readFile(path)) as Font;
}

/** Parsed once, on first use, since parsing holds up every other call. */
let fonts: Promise<[Font, Font]> | undefined;

async function openPdf({ title, issuedAt }: Sheet) {
  const [medium, semibold] = await (fonts ??= Promise.all([
    readFont('500Medium'),
    readFont('600SemiBold')
  ]));
  const { default: PdfKit } = await import('pdfkit');
  const pdf = new PdfKit({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + 12 },
    pdfVersion: '1.7',
    bufferPages: true,
    // No standard font is loaded.
    font: '',
    info: { Title: `${title.id} / ${title.en}`, Creator: 'eSign Business', CreationDate: issuedAt }
  });
  // PDFKit takes a parsed font too, which its types leave out.
  for (const [name, font] of Object.entries({ medium, semibold }))
    pdf.registerFont(name, font as unknown as Buffer);

  /** A character that the typeface lacks is shown by its number, never as a blank. */
  const drawable = (text: string) =>
    text.replace(/[^ -~]/gu, character => {
      const code = character.codePointAt(0) ?? 0;
      return medium.hasGlyphForCodePoint(code)
        ? character
        : `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
    });
  const styled = ({ style }: Line) => pdf.font(STYLES[style].weight).fontSize(STYLES[style].size);

  return {
    pdf,
    heightOf: (lines: Line[], { width }: typeof WHOLE) =>
      lines.reduce(
        (sum, line) => sum + styled(line).heightOfString(drawable(line.text), { width }),
        0
      ),
    write(lines: Line[], { x, width }: typeof WHOLE, top: number) {
      pdf.y = top;
      for (const line of lines) {
        const shown = drawable(line.text);
        // What is copied or searched for is the text itself.
        if (shown !== line.text) pdf.markContent('Span', { actual: line.text });
        styled(line).fillColor(STYLES[line.style].colour).text(shown, x, pdf.y, { width });
        if (shown !== line.text) pdf.endMarkedContent();
      }
    }
  };
}

/** A4 pages of labelled rows. */
export async function drawSheet(sheet: Sheet): Promise<Buffer> {
  const { pdf, heightOf, write } = await openPdf(sheet);
  const makeRoom = (height: number) => pdf.y + height > pdf.page.maxY() && pdf.addPage();
  const rule = (y: number, colour: string) =>
    pdf.moveTo(MARGIN, y).lineTo(RIGHT, y).lineWidth(0.5).stroke(colour);

  write([{ text: 'eSign Business', style: 'heading' }], WHOLE, MARGIN);
  write(
    [
      { text: sheet.title.id, style: 'title' },
      { text: sheet.title.en, style: 'subtitle' }
    ],
    WHOLE,
    pdf.y + 8
  );

  for (const { heading, rows } of sheet.sections) {
    const measured = rows.map(row => ({
      ...row,
      height: Math.max(heightOf(row.label, LABEL), heightOf(row.value, VALUE)) + 2 * PADDING
    }));
    makeRoom(
      HEADING_HEIGHT +
        Math.min(
          KEPT_TOGETHER,
          measured.reduce((sum, { height }) => sum + height, 0)
        )
    );
    const top = pdf.y + HEADING_HEIGHT;
    write([{ text: heading, style: 'heading' }], WHOLE, top - 18);
    rule(top, BLUE);
    pdf.y = top;

    for (const { label, value, height } of measured) {
      makeRoom(height);
      const { y } = pdf;
      write(label, LABEL, y + PADDING);
      write(value, VALUE, y + PADDING);
      rule(y + height, RULE);
      pdf.y = y + height;
      // Other calls get their turn during a long sheet.
      await setImmediate();
    }
  }

  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    const { margins, height } = pdf.switchToPage(page);
    margins.bottom = 0;
    write(
      [{ text: `${sheet.footer} · ${page + 1}/${count}`, style: 'faint' }],
      WHOLE,
      height - MARGIN + 4
    );
  }
  pdf.end();
  return buffer(pdf);
}
