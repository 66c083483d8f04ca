import { PAD_STEP } from '@esign/domain';
import { defineAsset } from '../page';

/**
 * Follows the pointer on each pad, and keeps its strokes in the pad's hidden field. Until the
 * signing is over the tab keeps them too, so that a wrong code or a look at the mail loses nothing.
 */
export const padScript = defineAsset(
  '/portal/pad.js',
  'text/javascript',
  `const keyOf = input => ['pad', input.form.action, input.name].join(' ');
for (const key of document.querySelector('#sign') ? [] : Object.keys(sessionStorage)) {
  if (key.startsWith('pad ')) sessionStorage.removeItem(key);
}

for (const pad of document.querySelectorAll('.pad')) {
  const [sheet, ink, field, clear, full] = ['svg', 'path', 'input', 'button', '.full'].map(part => pad.querySelector(part));
  const { width, height } = sheet.viewBox.baseVal;
  let strokes = JSON.parse(sessionStorage.getItem(keyOf(field)) || '[]');
  let pen;

  function show() {
    ink.setAttribute('d', strokes.map(points => 'M' + points[0] + 'L' + points.join('L')).join(''));
    full.hidden = strokes.flat().length < pad.dataset.mostPoints;
    field.value = strokes.length > 0 ? JSON.stringify(strokes) : '';
    sessionStorage.setItem(keyOf(field), field.value);
  }

  function mark({ clientX, clientY }, startsStroke) {
    if (!full.hidden) return;
    const at = new DOMPoint(clientX, clientY).matrixTransform(sheet.getScreenCTM().inverse());
    const [x, y] = [[at.x, width], [at.y, height]].map(([value, most]) => Math.round(Math.min(most, Math.max(0, value))));
    if (startsStroke) strokes.push([]);
    const last = strokes.at(-1).at(-1);
    if (last && Math.hypot(x - last[0], y - last[1]) < ${PAD_STEP}) return;
    strokes.at(-1).push([x, y]);
    show();
  }

  sheet.addEventListener('pointerdown', event => {
    if (!event.isPrimary) return;
    sheet.setPointerCapture((pen = event.pointerId));
    mark(event, true);
  });
  sheet.addEventListener('pointermove', event => event.pointerId === pen && mark(event));
  sheet.addEventListener('lostpointercapture', event => event.pointerId === pen && (pen = undefined));
  clear.addEventListener('click', () => {
    strokes = [];
    show();
  });
  show();
  if (field.value) pad.closest('details').open = true;
}

for (const erase of document.getElementsByName('erase')) {
  erase.checked = sessionStorage.getItem(keyOf(erase)) === 'true';
  erase.addEventListener('change', () => sessionStorage.setItem(keyOf(erase), erase.checked));
  if (erase.checked) erase.closest('details').open = true;
}`
);
