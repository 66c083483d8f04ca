/** Three bytes a pixel: red, green, blue. */
export interface Raster {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A turned and scaled window on a picture, measured from its own centre. */
export interface View extends Point {
  /** How many of the picture's pixels one of the window's spans. */
  scale: number;
  /** Radians, clockwise. */
  angle: number;
}

/** What a model expects to be shown. */
export interface InputFormat {
  width: number;
  height: number;
  /** For each plane, the weights of red, green and blue in it. */
  planes: [number, number, number][];
  subtract: number;
  divide: number;
  /** The most samples a side that are averaged into one pixel. 1 keeps noise and moiré. */
  smoothing: number;
}

/** Where an offset from the window's centre lies in the picture. */
export function locate(view: View, dx: number, dy: number): Point {
  const cos = Math.cos(view.angle) * view.scale;
  const sin = Math.sin(view.angle) * view.scale;
  return { x: view.x + dx * cos - dy * sin, y: view.y + dx * sin + dy * cos };
}

/** The window's content, plane after plane. What lies outside the picture is black. */
export function sample(raster: Raster, view: View, format: InputFormat): Float32Array {
  const { pixels, width, height } = raster;
  const cos = Math.cos(view.angle) * view.scale;
  const sin = Math.sin(view.angle) * view.scale;
  const steps = Math.min(Math.ceil(view.scale), format.smoothing);
  const area = format.width * format.height;
  const colours = new Float32Array(area * 3);

  for (let row = 0; row < format.height * steps; row++) {
    const dy = (row + 0.5) / steps - format.height / 2;
    for (let column = 0; column < format.width * steps; column++) {
      const dx = (column + 0.5) / steps - format.width / 2;
      const x = view.x + dx * cos - dy * sin - 0.5;
      const y = view.y + dx * sin + dy * cos - 0.5;
      if (x < -1 || y < -1 || x > width || y > height) continue;
      const left = Math.max(0, Math.min(Math.floor(x), width - 2));
      const top = Math.max(0, Math.min(Math.floor(y), height - 2));
      const across = Math.max(0, Math.min(x - left, 1));
      const down = Math.max(0, Math.min(y - top, 1));
      const target = (Math.floor(row / steps) * format.width + Math.floor(column / steps)) * 3;
      for (let channel = 0; channel < 3; channel++) {
        const above = (top * width + left) * 3 + channel;
        const below = above + width * 3;
        const value =
          mix(pixels[above], pixels[above + 3], across) * (1 - down) +
          mix(pixels[below], pixels[below + 3], across) * down;
        colours[target + channel] = (colours[target + channel] ?? 0) + value / (steps * steps);
      }
    }
  }
  return toPlanes(colours, format);
}

const mix = (from = 0, to = 0, share: number) => from + (to - from) * share;

function toPlanes(colours: Float32Array, { planes, subtract, divide }: InputFormat) {
  const area = colours.length / 3;
  const input = new Float32Array(area * planes.length);
  planes.forEach(([red, green, blue], plane) => {
    for (let pixel = 0; pixel < area; pixel++) {
      const value =
        red * (colours[pixel * 3] ?? 0) +
        green * (colours[pixel * 3 + 1] ?? 0) +
        blue * (colours[pixel * 3 + 2] ?? 0);
      input[plane * area + pixel] = (value - subtract) / divide;
    }
  });
  return input;
}
