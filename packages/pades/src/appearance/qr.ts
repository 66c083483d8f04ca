import type { PageSize } from '@esign/domain';
import { create } from 'qrcode';
import { Colour } from './colour';
import { Drawing } from './drawing';

/** White around the code, in modules, so that it scans on any background. */
const QUIET_ZONE = 3;

export function qrDrawing(url: string, { width, height }: PageSize): Drawing {
  const { modules } = create(url, { errorCorrectionLevel: 'M' });
  const across = modules.size + 2 * QUIET_ZONE;
  let runs = '';
  for (let row = 0; row < modules.size; row++) {
    const cells = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const { index, 0: run } of cells.matchAll(/1+/g)) {
      runs += `${QUIET_ZONE + index} ${across - QUIET_ZONE - row - 1} ${run.length} 1 re\n`;
    }
  }
  const drawing = new Drawing(width, height);
  drawing.scale(Math.min(width, height) / across);
  drawing.fill(Colour.paper, 0, 0, across, across);
  drawing.content += `${Colour.black} sc\n${runs}f\n`;
  return drawing;
}
