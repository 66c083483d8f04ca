import type { Box, Language, PageSize } from '@esign/domain';
import { html } from 'hono/html';
import type { Field } from '../../documents/document';
import { TEXT } from './text';

const PAGES_AT_ONCE = 50;
const WIDTHS = [800, 1200, 1800, 2500];

interface ShownPage extends PageSize {
  number: number;
}

export interface Reading {
  path: string;
  language: Language;
  pageCount: number;
  pages: ShownPage[];
  /** Whose places to mark, while it is their turn. */
  field?: Field;
}

/** The stretch of a long document that holds this page, or else its first. */
export function pagesAround(sizes: PageSize[], wanted: number): ShownPage[] {
  const start = sizes[wanted - 1] ? Math.floor((wanted - 1) / PAGES_AT_ONCE) * PAGES_AT_ONCE : 0;
  return sizes
    .slice(start, start + PAGES_AT_ONCE)
    .map((size, index) => ({ ...size, number: start + index + 1 }));
}

const signatureBoxes = (field?: Field) => (field?.box ? [field.box, ...field.moreBoxes] : []);

/** A link to each place where their signature will go. */
export function boxLinks({ path, language, pages, field }: Reading) {
  return signatureBoxes(field).map(({ page }, index) => {
    const where = pages.some(({ number }) => number === page) ? '' : `${path}?page=${page}`;
    return html`<a class="button secondary" href="${where}#box-${index + 1}"
      >${TEXT[language].toBox(page)}</a
    >`;
  });
}

export function reader(reading: Reading) {
  const { path, language, pageCount, pages } = reading;
  const text = TEXT[language];
  const first = pages[0]?.number ?? 1;
  const moreFrom = (start: number) =>
    start >= 1 &&
    start <= pageCount &&
    html`<a class="button secondary" href="${path}?page=${start}#pages"
      >${text.morePages(start, Math.min(start + PAGES_AT_ONCE - 1, pageCount))}</a
    >`;
  return html`<section id="pages" class="pages" aria-label="${text.details}">
    ${moreFrom(first - PAGES_AT_ONCE)} ${pages.map(page => figure(page, reading))}
    ${moreFrom(first + PAGES_AT_ONCE)}
  </section>`;
}

function figure(page: ShownPage, { path, language, pageCount, pages, field }: Reading) {
  const text = TEXT[language];
  const name = text.pageOf(page.number, pageCount);
  const source = (width: number) => `${path}/pages/${page.number}?width=${width}`;
  const marks = [
    ...signatureBoxes(field).map((box, index) => ({
      box,
      label: text.yourBox,
      id: `box-${index + 1}`
    })),
    ...(field?.initials ?? []).map(box => ({ box, label: text.yourInitials }))
  ].filter(({ box }) => box.page === page.number);
  return html`<figure>
    <div class="page">
      <svg viewBox="0 0 ${page.width} ${page.height}" aria-hidden="true"></svg>
      <img
        alt="${name}"
        loading="${page === pages[0] ? 'eager' : 'lazy'}"
        sizes="(min-width: 40rem) 38rem, calc(100vw - 2rem)"
        srcset="${WIDTHS.map(width => `${source(width)} ${width}w`).join(', ')}"
        src="${source(1200)}"
      />
      ${marks.length > 0 && html`<svg class="marks">${marks.map(mark)}</svg>`}
      <div class="failed" hidden>
        <p role="alert">${text.pageFailed}</p>
        <button type="button">${text.retry}</button>
      </div>
      <p class="spoken"></p>
    </div>
    <figcaption class="muted center" aria-hidden="true">${name}</figcaption>
  </figure>`;
}

const percent = (fraction: number) => `${(fraction * 100).toFixed(2)}%`;

/** SVG takes a place in attributes, where HTML would need the inline style that our policy forbids. */
function mark({ box, label, id }: { box: Box; label: string; id?: string }) {
  const place = html`x="${percent(box.x)}" y="${percent(box.y)}" width="${percent(box.w)}"
  height="${percent(box.h)}"`;
  // The jump lands above the box, so that it is seen among the lines around it.
  return html`${id && html`<rect id="${id}" y="${percent(box.y - 0.3)}" width="1" height="1" fill="none" />`}
    <rect class="mark" ${place} rx="3" />
    <svg ${place} viewBox="0 0 ${label.length * 9 + 20} 30">
      <text x="50%" y="20">${label}</text>
    </svg>`;
}
