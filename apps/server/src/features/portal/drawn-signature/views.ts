import {
  DRAWING_WORDS,
  drawingPath,
  PADS,
  type Drawing,
  type DrawnSignature,
  type Language,
  type PadName
} from '@esign/domain';
import { html } from 'hono/html';
import type { View } from '../layout';
import { padScript } from './script';

const TEXT = {
  en: {
    draw: 'Draw your signature (optional)',
    redraw: 'Redraw your signature',
    back: 'Back to the document',
    unusable: 'Draw it across the pad, then save.',
    needsScript: 'Drawing needs JavaScript. Without a drawing, your box shows your name in type.'
  },
  id: {
    draw: 'Gambar tanda tangan (opsional)',
    redraw: 'Gambar ulang tanda tangan',
    back: 'Kembali ke dokumen',
    unusable: 'Gambar memenuhi bidang ini, lalu simpan.',
    needsScript:
      'Menggambar memerlukan JavaScript. Tanpa gambar, kotak Anda menampilkan nama ketikan.'
  }
};

/** What is on each pad. Undefined is a drawing that was refused. */
export type Drawings = Partial<Record<PadName, Drawing | null>>;

function sheet(name: PadName, drawing: Drawing, language: Language) {
  const { width, height, pen } = PADS[name];
  return html`<svg
    class="ink ink-${name}"
    viewBox="0 0 ${width} ${height}"
    role="img"
    aria-label="${DRAWING_WORDS[language].pads[name]}"
  >
    <line x1="5%" x2="95%" y1="74%" y2="74%" />
    <path d="${drawingPath(drawing)}" stroke-width="${pen}" />
  </svg>`;
}

function pad(name: PadName, drawings: Drawings, language: Language) {
  const words = DRAWING_WORDS[language];
  const drawing = drawings[name];
  return html`<div class="pad" data-most-points="${PADS[name].mostPoints}">
    <h2>${words.pads[name]}</h2>
    <button type="button" aria-label="${words.clear}: ${words.pads[name]}">${words.clear}</button>
    ${sheet(name, drawing ?? [], language)}
    <input type="hidden" name="${name}" value="${drawing && JSON.stringify(drawing)}" />
    <p class="full tone-warning" role="status" hidden>${words.full}</p>
    ${drawing === undefined && html`<p class="tone-danger" role="alert">${TEXT[language].unusable}</p>`}
  </div>`;
}

export function padsView(signingPath: string, drawings: Drawings, language: Language): View {
  const words = DRAWING_WORDS[language];
  return {
    title: words.title,
    script: padScript.path,
    body: html`<form class="card" method="post">
      <p class="muted">${words.intro}</p>
      <noscript><p>${TEXT[language].needsScript}</p></noscript>
      ${pad('signature', drawings, language)} ${pad('initials', drawings, language)}
      <button type="submit">${words.save}</button>
      ${drawings.signature && html`<button class="danger" name="erase" value="yes">${words.erase}</button>`}
      <a class="button secondary" href="${signingPath}#drawn">${TEXT[language].back}</a>
    </form>`
  };
}

/** For the signing page: what their box will show, and the way to the pads. */
export const drawnSignatureOffer = (
  signingPath: string,
  drawn: DrawnSignature | null,
  language: Language
) =>
  html`<div id="drawn" class="field">
    ${drawn && sheet('signature', drawn.signature, language)}
    <a class="button secondary" href="${signingPath}/signature"
      >${TEXT[language][drawn ? 'redraw' : 'draw']}</a
    >
  </div>`;
