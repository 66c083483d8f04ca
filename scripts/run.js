import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..');

/** Starts a program with this terminal's input and output. */
export function start(command, args, { cwd = root, env } = {}) {
  return spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
}

/** Runs a program to its end, and fails if it does. */
export async function run(command, args, options) {
  const [code] = await once(start(command, args, options), 'exit');
  if (code !== 0) throw new Error(`${[command, ...args].join(' ')} failed`);
}
