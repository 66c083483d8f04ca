import type { Locator } from '@playwright/test';

/** Scrolls a list, a screen in each frame, to that depth. Answers with the title of a row in view. */
export function scrollList(list: Locator, depth: number) {
  return list.evaluate(async (scroller, wanted) => {
    const { top, bottom, height } = scroller.getBoundingClientRect();
    for (;;) {
      const distance = wanted - scroller.scrollTop;
      scroller.scrollTop += Math.max(-height, Math.min(height, distance));
      await new Promise(requestAnimationFrame);
      if (Math.abs(distance) >= 1) continue;
      const title = [...scroller.querySelectorAll('[role=button]')]
        .find(
          row =>
            row.getBoundingClientRect().top > top && row.getBoundingClientRect().bottom < bottom
        )
        ?.querySelector('[dir]')?.textContent;
      if (title) return title;
    }
  }, depth);
}
