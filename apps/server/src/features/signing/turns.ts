interface Turn {
  ids: string[];
  isRunning: boolean;
  start(): void;
}

/** Lets work on documents run in the order asked: `width` at once, and never two on one document. */
export function createTurns(width: number) {
  const line = new Set<Turn>();
  let running = 0;

  function startNext() {
    // Those who wait claim their documents too, so that nobody is overtaken for ever.
    const claimed = new Set<string>();
    for (const turn of line) {
      if (running === width) return;
      if (!turn.isRunning && !turn.ids.some(id => claimed.has(id))) {
        turn.isRunning = true;
        running++;
        turn.start();
      }
      for (const id of turn.ids) claimed.add(id);
    }
  }

  return async function inTurn<T>(ids: string[], work: () => Promise<T>): Promise<T> {
    const turn = await new Promise<Turn>(resolve => {
      const waiting = { ids, isRunning: false, start: () => resolve(waiting) };
      line.add(waiting);
      startNext();
    });
    try {
      return await work();
    } finally {
      line.delete(turn);
      running--;
      startNext();
    }
  };
}
