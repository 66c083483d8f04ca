import { expect, it } from 'vitest';
import { freeNow } from './free-now';

it('frees large buffers, even when named twice, and leaves the shared pool alone', () => {
  const large = Buffer.alloc(1024 * 1024);
  const [small, neighbour] = [Buffer.from('small'), Buffer.from('neighbour')];
  freeNow(large, large.subarray(1), small);
  expect([large.length, neighbour.toString()]).toEqual([0, 'neighbour']);
});
