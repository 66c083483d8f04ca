import type { Point } from '../rect';
import type { Pdf } from './pdf';

/** Between a page's own coordinates and fractions of the page as displayed. */
export interface Frame {
  toPage(x: number, y: number): Point;
  toDisplay(x: number, y: number): Point;
}

export function frameOf(pdf: Pdf, number: number): Frame {
  const { api } = pdf.engine;
  const page = pdf.page(number);
  const corner = (x: number, y: number) =>
    pdf.engine.withMemory(16, (address): Point => {
      api.FPDF_DeviceToPage(page, 0, 0, 1, 1, 0, x, y, address, address + 8);
      const { getValue } = api.pdfium;
      return { x: getValue(address, 'double'), y: getValue(address + 8, 'double') };
    });
  const origin = corner(0, 0);
  const fromOrigin = ({ x, y }: Point) => ({ x: x - origin.x, y: y - origin.y });
  const [across, down] = [fromOrigin(corner(1, 0)), fromOrigin(corner(0, 1))];
  const along = (edge: Point, x: number, y: number) =>
    ((x - origin.x) * edge.x + (y - origin.y) * edge.y) / (edge.x ** 2 + edge.y ** 2);
  return {
    toPage: (x, y) => ({
      x: origin.x + x * across.x + y * down.x,
      y: origin.y + x * across.y + y * down.y
    }),
    toDisplay: (x, y) => ({ x: along(across, x, y), y: along(down, x, y) })
  };
}
