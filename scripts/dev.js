// The demo server, restarted on each change to its source, beside Metro for the app.
import { context } from 'esbuild';
import { once } from 'node:events';
import { join } from 'node:path';
import { buildServer, serverBundleOptions } from './build-server.js';
import { copyPdfJs, startExpo } from './expo.js';
import { root, start } from './run.js';

const folder = join(root, '.cache/dev/server');
const serverUrl = `http://127.0.0.1:${process.env.PORT ?? 8080}`;
let server;

async function restartServer({ errors }) {
  if (errors.length > 0) return;
  if (server?.kill()) await once(server, 'exit');
  server = start(process.execPath, [join(folder, 'esign.js'), 'demo']);
}

await buildServer(folder);
const watcher = await context({
  ...serverBundleOptions(folder),
  plugins: [{ name: 'restart', setup: build => build.onEnd(restartServer) }]
});
await watcher.watch();

await copyPdfJs();
console.log(`The reloading app is at Metro's web address, and talks to ${serverUrl}.`);
const metro = startExpo(['start'], { EXPO_PUBLIC_SERVER_URL: serverUrl });
process.on('SIGTERM', () => metro.kill());
await once(metro, 'exit');
server?.kill();
await watcher.dispose();
