import { resolve } from 'node:path';
import type { Host } from '../../apps/server/test/support/processes';

/** A host for the product as `npm run build` left it. `ESIGN_BUILD` names another build folder. */
export function builtServerHost(): Host & { end(): Promise<void> } {
  const cleanUps: (() => unknown)[] = [];
  return {
    cli: resolve(process.env.ESIGN_BUILD ?? 'dist', 'server/esign.js'),
    atEnd: cleanUp => void cleanUps.unshift(cleanUp),
    async end() {
      for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    }
  };
}

/** Runs `work`, then ends the servers and removes the folders that it made. */
export function withBuiltServer<Result>(work: (host: Host) => Promise<Result>): Promise<Result> {
  const host = builtServerHost();
  return work(host).finally(host.end);
}
