// The demo server, restarted on each change to its source, beside Metro for the app.
import { context } from 'esbuild';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { buildServer, serverBundleOptions } from './build-server.js';
import { copyPdfJs, startExpo } from './expo.js';
import { root, start } from './run.js';

const folder = join(root, '.cache/dev/server');
const metroPort = process.env.RCT_METRO_PORT ?? '8081';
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
// After the server's own greeting, which names an address that has no app in this mode.
const answers = () =>
  fetch(`${serverUrl}/api/v1/health`).then(
    ({ ok }) => ok,
    () => false
  );
while (!(await answers())) {
  if (typeof server?.exitCode === 'number') process.exit(1);
  await pause(200);
}
console.log(`\nOpen the app at http://localhost:${metroPort}. It reloads as you edit.\n`);
const metro = startExpo(['start', '--port', metroPort], { EXPO_PUBLIC_SERVER_URL: serverUrl });
process.on('SIGTERM', () => metro.kill());
await once(metro, 'exit');
server?.kill();
await watcher.dispose();
