import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const STEPS = 8;

/** Real touches, as Chromium's own input: each finger goes from its first point to its second. */
async function slide(page: Page, fingers: [Point, Point][]) {
  const input = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEPS; step += 1) {
    const touchPoints = fingers.map(([from, to], id) => ({
      id,
      x: from.x + ((to.x - from.x) * step) / STEPS,
      y: from.y + ((to.y - from.y) * step) / STEPS
    }));
    await input.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints
    });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}

export const dragByTouch = (page: Page, from: Point, to: Point) => slide(page, [[from, to]]);

export const pinchOpen = (page: Page, { x, y }: Point) =>
  slide(
    page,
    [-1, 1].map(side => [
      { x: x + side * 20, y },
      { x: x + side * 80, y }
    ])
  );
