import { diffArrays } from 'diff';
import { lookTheSame } from './bands';
import type { Fingerprint, Line } from './fingerprint';

/** More differing lines than anyone would read as a list. */
const MOST_EDITS = 400;
/** The share of a page's height, at its top and at its bottom, where running lines stand. */
const MARGIN = 0.15;
/** The share of their words that two lines have in common when one is the other, changed. */
const AKIN = 0.55;

/** A line of the document, a line of the reference, or one in place of the other. */
export type Edit = { own: Line; was?: Line } | { own?: undefined; was: Line };

/** What turns the reference into the document, in reading order. Nothing, if that is too much. */
export function editsBetween(reference: Fingerprint, document: Fingerprint): Edit[] | undefined {
  const running = sharedRunningLines(reference, document);
  const body = ({ lines }: Fingerprint) => lines.filter(line => !running.has(line));
  return align(body(reference), body(document), lookTheSame)?.flatMap(run =>
    run.isMatch ? [] : pairUp(run.old, run.fresh)
  );
}

/** Lines that share most of their words go together first, and the rest in their order. */
function pairUp(old: Line[], fresh: Line[]): Edit[] {
  return (align(old, fresh, areAkin) ?? [{ old, fresh }]).flatMap(run => [
    ...run.fresh.map((own, index) => ({ own, was: run.old[index] })),
    ...run.old.slice(run.fresh.length).map(was => ({ was }))
  ]);
}

/** Two lists as runs that match and runs that do not. Every item is in one run. */
function align<Item>(old: Item[], fresh: Item[], comparator: (a: Item, b: Item) => boolean) {
  const changes = diffArrays(old, fresh, { comparator, maxEditLength: MOST_EDITS });
  if (!changes) return undefined;
  const runs: { isMatch: boolean; old: Item[]; fresh: Item[] }[] = [];
  let [oldAt, freshAt] = [0, 0];
  for (const { added, removed, count } of changes) {
    const isMatch = !added && !removed;
    if (runs.at(-1)?.isMatch !== isMatch) runs.push({ isMatch, old: [], fresh: [] });
    if (!added) runs.at(-1)?.old.push(...old.slice(oldAt, (oldAt += count)));
    if (!removed) runs.at(-1)?.fresh.push(...fresh.slice(freshAt, (freshAt += count)));
  }
  return runs;
}

/** Text only decides how differing lines are paired. Whether they differ is a matter of pixels. */
function areAkin(one: Line, other: Line): boolean {
  const [words, others] = [one.text.split(/\s+/), other.text.split(/\s+/)];
  const known = new Set(others);
  return (
    words.filter(word => known.has(word)).length >= AKIN * Math.max(words.length, others.length)
  );
}

/**
 * Headers and footers that both have, the same and in the same place. Left in, they would seem to
 * move whenever the text flows past them.
 */
function sharedRunningLines(reference: Fingerprint, document: Fingerprint): Set<Line> {
  const placeOf = ({ page, top }: Line) => `${page} ${top}`;
  const theirs = new Map(runningLines(reference).map(line => [placeOf(line), line]));
  return new Set(
    runningLines(document).flatMap(line => {
      const twin = theirs.get(placeOf(line));
      return twin && lookTheSame(line, twin) ? [line, twin] : [];
    })
  );
}

/** The lines in a margin that every page has in the same place, but for the digits in them. */
function runningLines({ pages, lines }: Fingerprint): Line[] {
  const inMargins = lines.filter(({ page, top, bottom }) => {
    const { height } = pages[page - 1]!;
    return bottom < height * MARGIN || top > height * (1 - MARGIN);
  });
  const wording = (line: Line) => line.text.replace(/\d+/g, '');
  return inMargins
    .filter(line => line.page === 1 && pages.length > 1)
    .map(first =>
      inMargins.filter(
        line => Math.abs(line.top - first.top) <= 1 && wording(line) === wording(first)
      )
    )
    .filter(repeats => new Set(repeats.map(line => line.page)).size === pages.length)
    .flat();
}
