/** How far a release is thrown, as seconds of its speed. */
const THROW_SECONDS = 0.25;
const EDGE_GIVE = 0.25;

/** Where the pager is, in pages, after the finger moves it by `change`. The ends resist. */
export function draggedPosition(position: number, change: number, lastPage: number): number {
  'worklet';
  const wanted = position + change;
  return wanted < 0 || wanted > lastPage ? position + change * EDGE_GIVE : wanted;
}

/** The page that a swipe from page `from` settles on: never more than one away. */
export function landingPage(from: number, position: number, speed: number, lastPage: number) {
  'worklet';
  const thrown = Math.round(position + speed * THROW_SECONDS);
  return Math.min(lastPage, from + 1, Math.max(0, from - 1, thrown));
}
