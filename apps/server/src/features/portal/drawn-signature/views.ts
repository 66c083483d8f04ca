import { DRAWING_WORDS, PADS, type Language, type PadName } from '@esign/domain';
import { html } from 'hono/html';

const TEXT = {
  en: {
    draw: 'Draw your signature (optional)',
    redraw: 'Change your drawn signature',
    kept: 'Your box will show the signature that you drew before.',
    unusable: 'Draw it across the pad, or clear both pads.',
    needsScript: 'Drawing needs JavaScript. Without a drawing, your box shows your name in type.'
  },
  id: {
    draw: 'Gambar tanda tangan (opsional)',
    redraw: 'Ubah gambar tanda tangan',
    kept: 'Kotak Anda akan menampilkan tanda tangan yang pernah Anda gambar.',
    unusable: 'Gambar memenuhi bidang ini, atau kosongkan kedua bidang.',
    needsScript:
      'Menggambar memerlukan JavaScript. Tanpa gambar, kotak Anda menampilkan nama ketikan.'
  }
};

const PAD_NAMES = ['signature', 'initials'] as const;

function pad(name: PadName, isRefused: boolean, language: Language) {
  const words = DRAWING_WORDS[language];
  const { width, height, pen, mostPoints } = PADS[name];
  return html`<div class="pad" data-most-points="${mostPoints}">
    <h2>${words.pads[name]}</h2>
    <button type="button" aria-label="${words.clear}: ${words.pads[name]}">${words.clear}</button>
    <svg
      class="ink ink-${name}"
      viewBox="0 0 ${width} ${height}"
      role="img"
      aria-label="${words.pads[name]}"
    >
      <line x1="5%" x2="95%" y1="74%" y2="74%" />
      <path stroke-width="${pen}" />
    </svg>
    <input type="hidden" name="${name}" />
    <p class="full tone-warning" role="status" hidden>${words.full}</p>
    ${isRefused && html`<p class="tone-danger" role="alert">${TEXT[language].unusable}</p>`}
  </div>`;
}

interface Pads {
  hasDrawn: boolean;
  /** The paths of the fields that were refused. */
  faults: string[];
  language: Language;
}

/**
 * For the form that takes the mailed code. A link can be forwarded, so it alone must neither show
 * a drawing nor change one.
 */
export function pads({ hasDrawn, faults, language }: Pads) {
  const [words, text] = [DRAWING_WORDS[language], TEXT[language]];
  const isRefused = (name: PadName) => faults.some(path => path.startsWith(name));
  return html`${hasDrawn && html`<p class="muted">${text.kept}</p>`}
    <details class="drawn field" ${PAD_NAMES.some(isRefused) && 'open'}>
      <summary>${hasDrawn ? text.redraw : text.draw}</summary>
      <p class="muted">${words.intro}</p>
      <noscript><p>${text.needsScript}</p></noscript>
      ${PAD_NAMES.map(name => pad(name, isRefused(name), language))}
      ${hasDrawn && html`<label class="choice"><input type="checkbox" name="erase" /> <span>${words.erase}</span></label>`}
    </details>`;
}
