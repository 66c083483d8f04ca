import { PAD_STEP } from '@esign/domain';
import { defineAsset } from '../page';

/** Follows the pointer on each pad, and keeps its strokes in the pad's hidden field. */
export const padScript = defineAsset(
  '/portal/pad.js',
  'text/javascript',
  `for (const pad of document.querySelectorAll('.pad')) {
  const [sheet, ink, field, clear, full] = ['svg', 'path', 'input', 'button', '.full'].map(part => pad.querySelector(part));
  const { width, height } = sheet.viewBox.baseVal;
  let strokes = JSON.parse(field.value || '[]');
  let pen;

  function mark({ clientX, clientY }, startsStroke) {
    full.hidden = strokes.flat().length < pad.dataset.mostPoints;
    if (!full.hidden) return;
    const at = new DOMPoint(clientX, clientY).matrixTransform(sheet.getScreenCTM().inverse());
    const [x, y] = [[at.x, width], [at.y, height]].map(([value, most]) => Math.round(Math.min(most, Math.max(0, value))));
    if (startsStroke) strokes.push([]);
    const last = strokes.at(-1).at(-1);
    if (last && Math.hypot(x - last[0], y - last[1]) < ${PAD_STEP}) return;
    strokes.at(-1).push([x, y]);
    field.value = JSON.stringify(strokes);
    ink.setAttribute('d', ink.getAttribute('d') + (last ? '' : 'M' + [x, y]) + 'L' + [x, y]);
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
    field.value = '';
    full.hidden = true;
    ink.setAttribute('d', '');
  });
}`
);
