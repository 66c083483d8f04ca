import type { Font } from 'fontkit';
import { Colour } from './colour';
import type { Drawing } from './drawing';
import { drawnForm } from './font';
import { letter } from './lettering';

/** The face is laid out at this size and scaled to its box. */
const SIDE = 85;
const MARGIN = 5;

/** Only Peruri may issue an e-Meterai. This imitates none, and says so in both languages. */
export function drawStamp(drawing: Drawing, font: Font, serial: string, time: string): void {
  drawing.scale(Math.min(drawing.width, drawing.height) / SIDE);
  const centre = (colour: keyof typeof Colour, text: string, largest: number, baseline: number) => {
    const line = letter(font, text);
    const size = Math.min(largest, (SIDE - 2 * MARGIN) / line.width);
    drawing.write(Colour[colour], line, size, (SIDE - line.width * size) / 2, baseline);
  };

  drawing.fill(Colour.paper, 0, 0, SIDE, SIDE);
  drawing.border(Colour.brand, 1, SIDE, SIDE);
  drawing.fill(Colour.brand, 0, 70, SIDE, 15);
  centre('paper', 'eSign Business', 7, 75);
  centre('brand', 'PLATFORM STAMP', 7.5, 58.5);
  centre('muted', 'Meterai platform', 6, 50.5);
  centre('ink', drawnForm(serial), 7, 38);
  centre('muted', time, 5, 30);
  drawing.fill(Colour.brand, MARGIN, 24, SIDE - 2 * MARGIN, 0.4);
  centre('ink', 'Not an e-Meterai', 6.5, 15);
  centre('ink', 'Bukan e-Meterai', 6.5, 6.5);
}
