import type { LayoutRectangle } from 'react-native';

/**
 * Covers an area until the returned function is called. A double click there then selects no text
 * and focuses no field, and whatever drives the browser can see that it must wait.
 */
export function raiseShield({ x, y, width, height }: LayoutRectangle): () => void {
  const shield = document.body.appendChild(document.createElement('div'));
  // A point wider all round, since a click's place is rounded.
  Object.assign(shield.style, {
    position: 'fixed',
    zIndex: 2 ** 31 - 1,
    left: `${x - 1}px`,
    top: `${y - 1}px`,
    width: `${width + 2}px`,
    height: `${height + 2}px`,
    touchAction: 'manipulation'
  });
  shield.addEventListener('mousedown', event => event.preventDefault());
  return () => shield.remove();
}
