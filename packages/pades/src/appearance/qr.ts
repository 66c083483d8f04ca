import { create } from 'qrcode';
import { decimals } from '../syntax/serialize';

/** White around the code, in modules, so that it scans on any background. */
const QUIET_ZONE = 3;

/** Operators that fill a square of `side` points from the origin with the code. */
export function qrOperators(url: string, side: number): string {
  const { modules } = create(url, { errorCorrectionLevel: 'M' });
  const across = modules.size + 2 * QUIET_ZONE;
  let runs = '';
  for (let row = 0; row < modules.size; row++) {
    const cells = modules.data.subarray(row * modules.size, (row + 1) * modules.size).join('');
    for (const { index, 0: run } of cells.matchAll(/1+/g)) {
      runs += `${QUIET_ZONE + index} ${across - QUIET_ZONE - row - 1} ${run.length} 1 re\n`;
    }
  }
  const scale = decimals(side / across, 0, 0, side / across, 0, 0);
  return `${scale} cm 1 g 0 0 ${across} ${across} re f 0 g\n${runs}f\n`;
}
