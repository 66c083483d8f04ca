import type { ArrowListener } from './arrow-keys';

const DIRECTIONS: Record<string, -1 | 1> = { ArrowLeft: -1, ArrowRight: 1 };

export function watchArrowKeys(listener: ArrowListener): () => void {
  const onKeyDown = (event: KeyboardEvent) => {
    const direction = DIRECTIONS[event.key];
    // With a modifier the key is the browser's, in a field the caret's, and in a sheet the sheet's.
    const taken =
      event.altKey ||
      event.metaKey ||
      (event.target instanceof Element && event.target.closest('input, [aria-modal]'));
    if (direction && !taken) listener(direction);
  };
  window.addEventListener('keydown', onKeyDown);
  return () => window.removeEventListener('keydown', onKeyDown);
}
