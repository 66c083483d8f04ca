export interface PathCommand {
  command: 'moveTo' | 'lineTo' | 'quadraticCurveTo' | 'bezierCurveTo' | 'closePath';
  args: number[];
}

/** The path in PDF's operators, with each unit rounded to one of `steps`. */
export function pdfPath(commands: PathCommand[], steps = 1): string {
  let path = '';
  let [x, y] = [0, 0];
  const add = (operator: string, ...operands: number[]) => {
    path += `${operands.map(value => Math.round(value * steps) / steps).join(' ')} ${operator}\n`;
    [x = 0, y = 0] = operands.slice(-2);
  };
  for (const { command, args } of commands) {
    if (command === 'moveTo') add('m', ...args);
    else if (command === 'lineTo') add('l', ...args);
    else if (command === 'closePath') path += 'h\n';
    else if (command === 'bezierCurveTo') add('c', ...args);
    else {
      // PDF has only cubic curves: their handles lie two thirds of the way to the one control point.
      const [controlX = 0, controlY = 0, endX = 0, endY = 0] = args;
      const handle = (fromX: number, fromY: number) => [
        (fromX + 2 * controlX) / 3,
        (fromY + 2 * controlY) / 3
      ];
      add('c', ...handle(x, y), ...handle(endX, endY), endX, endY);
    }
  }
  return path;
}
