interface Turn {
  ids: string[];
  place: number;
  start(): void;
}

/** Each document puts a turn this far back in line, so a single one passes the batches that wait. */
const PLACES_PER_DOCUMENT = 4;

/** Lets work on documents run in turns: `width` at once, and never two on one document. */
export function createTurns(width: number) {
  let line: Turn[] = [];
  const running = new Set<Turn>();
  let asked = 0;

  function startNext() {
    const claimed = new Set([...running].flatMap(turn => turn.ids));
    for (const turn of line) {
      if (running.size === width) break;
      if (!turn.ids.some(id => claimed.has(id))) {
        running.add(turn);
        turn.start();
      }
      // Those who wait claim their documents too, so that nobody is overtaken for ever.
      for (const id of turn.ids) claimed.add(id);
    }
    line = line.filter(turn => !running.has(turn));
  }

  return async function inTurn<T>(ids: string[], work: () => Promise<T>): Promise<T> {
    const turn = await new Promise<Turn>(resolve => {
      const place = asked++ + PLACES_PER_DOCUMENT * ids.length;
      const waiting = { ids, place, start: () => resolve(waiting) };
      line = [...line, waiting].sort((one, other) => one.place - other.place);
      startNext();
    });
    try {
      return await work();
    } finally {
      running.delete(turn);
      startNext();
    }
  };
}
