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
  const edits = (align(old, fresh, areAkin) ?? [{ old, fresh }]).flatMap((run): Edit[] => [
    ...run.fresh.map((own, index) => ({ own, was: run.old[index] })),
    ...run.old.slice(run.fresh.length).map(was => ({ was }))
  ]);
  const origins = rewrapped(old, fresh);
  return edits.map(edit =>
    edit.own
      ? { own: edit.own, was: edit.was ?? origins.get(edit.own) }
      : { own: origins.get(edit.was), was: edit.was }
  );
}

/**
 * The lines whose words all stand on the other side too, each with the line that has the last of
 * them. A longer name pushes a paragraph onto such a line, and nothing is added by that.
 */
function rewrapped(old: Line[], fresh: Line[]): Map<Line, Line> {
  const wordsIn = (lines: Line[]) =>
    lines.flatMap(line => wordsOf(line).map(text => ({ text, line })));
  const runs = align(wordsIn(old), wordsIn(fresh), (a, b) => a.text === b.text) ?? [];
  const origins = new Map<Line, Line>();
  for (const run of runs.filter(each => each.isMatch)) {
    run.old.forEach(({ line }, at) =>
      origins.set(line, run.fresh[at]!.line).set(run.fresh[at]!.line, line)
    );
  }
  for (const run of runs.filter(each => !each.isMatch)) {
    for (const { line } of [...run.old, ...run.fresh]) origins.delete(line);
  }
  return origins;
}

const wordsOf = (line: Line): string[] => line.text.match(/\S+/g) ?? [];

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
  const [words, others] = [wordsOf(one), wordsOf(other)];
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

/**
 * The lines in a margin that most pages have in the same place. Their numbers may differ, but not
 * beside words at the top: a clause that moves from "Annex 1" to "Annex 2" must show.
 */
function runningLines({ pages, lines }: Fingerprint): Line[] {
  const repeats = new Map<string, Line[]>();
  for (const line of lines) {
    const { height } = pages[line.page - 1]!;
    const isAtFoot = line.top > height * (1 - MARGIN);
    if (!isAtFoot && line.bottom > height * MARGIN) continue;
    const mayBeNumbered = isAtFoot || !/\p{L}/u.test(line.text);
    const key = `${line.top} ${mayBeNumbered ? line.text.replace(/\d+/g, '') : line.text}`;
    repeats.set(key, [...(repeats.get(key) ?? []), line]);
  }
  return [...repeats.values()]
    .filter(({ length }) => length > Math.max(1, pages.length / 2))
    .flat();
}
