import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

interface ToolResult {
  status: number;
  stdout: Buffer;
  stderr: string;
}

/** Runs a program from PATH. A failing status is a result; a missing program is an error. */
export function runTool(command: string, args: string[], input?: Uint8Array): Promise<ToolResult> {
  return new Promise((resolve, reject) => {
    const options = { encoding: 'buffer', maxBuffer: 1 << 30 } as const;
    const child = execFile(command, args, options, (error, stdout, stderr) => {
      const status = error ? error.code : 0;
      if (typeof status === 'number') resolve({ status, stdout, stderr: stderr.toString() });
      else reject(new Error(`${command} was not found on PATH, or crashed`, { cause: error }));
    });
    // A program that stops reading early says why in its status.
    child.stdin?.on('error', () => undefined).end(input);
  });
}

export async function outputOf(command: string, args: string[], input?: Uint8Array) {
  const { status, stdout, stderr } = await runTool(command, args, input);
  if (status !== 0) throw new Error(`${command} ended with status ${status}: ${stderr}`);
  return stdout;
}

export async function inTemporaryFolder<T>(use: (folder: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'esign-pdf-'));
  try {
    return await use(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
