const MAX_DEPTH = 8;

/**
 * Orders a pass over a file's objects. Going down at once lets each of a long list's objects go
 * before the next is read. Stopping at some depth keeps a long chain from overflowing the stack.
 */
export class Descent {
  private readonly putOff: (() => void)[] = [];
  private depth = 0;

  into(step: () => void): void {
    if (this.depth === MAX_DEPTH) return void this.putOff.push(step);
    this.depth++;
    step();
    this.depth--;
  }

  finish(): void {
    for (let step = this.putOff.pop(); step; step = this.putOff.pop()) step();
  }
}
