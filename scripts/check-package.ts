// Installs the project into an empty folder, as an operator would, and signs a document with it.
// With `git` as its argument it installs from the checkout's git URL, and otherwise from a tarball.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { demoSender, signWithCode } from '../apps/server/test/support/demo';
import { scratchFolder, spawnServerOn } from '../apps/server/test/support/processes';
import { withBuiltServer } from '../e2e/support/built-server';

const DEVELOPMENT_ONLY =
  /^(react|expo|metro|esbuild|typescript|jest|vitest|eslint|onnxruntime|faceplugin)/;
const root = join(import.meta.dirname, '..');

const npm = (cwd: string, ...args: string[]) =>
  execFileSync('npm', args, { cwd, stdio: ['ignore', 'inherit', 'inherit'] });

function packTarball(folder: string) {
  npm(root, 'pack', '--loglevel=warn', '--pack-destination', folder);
  return join(folder, ...readdirSync(folder));
}

await withBuiltServer(async host => {
  const source =
    process.argv[2] === 'git' ? `git+${pathToFileURL(root)}` : packTarball(scratchFolder(host));
  const folder = scratchFolder(host);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);

  const installed = readdirSync(join(folder, 'node_modules'));
  assert.deepEqual(
    installed.filter(name => DEVELOPMENT_ONLY.test(name)),
    []
  );
  const cli = join(folder, 'node_modules/.bin/esign');
  assert.match(execFileSync(cli, ['--help'], { encoding: 'utf8' }), /ESIGN_DATA_DIR/);

  const server = await spawnServerOn({ ...host, cli }, 'demo');
  const script = /<script src="([^"]+)"/.exec((await server.page('/')).body)?.[1];
  assert.ok(script, 'The web app is not served');
  assert.match((await server.page(script)).headers.get('content-type') ?? '', /javascript/);

  const { sender, upload } = await demoSender(server);
  const { id } = (await sender.post('/documents', await upload())).body;
  for (const email of ['signer1@demo.test', 'signer2@demo.test']) {
    await signWithCode(await server.signIn(email), id);
  }
  const signed: Buffer = (await sender.get(`/documents/${id}/signed`)).body;
  assert.equal(signed.toString('latin1').match(/ETSI\.CAdES\.detached/g)?.length, 2);
  // Each of these loads something that is not in the bundle.
  for (const answer of [
    await sender.get(`/documents/${id}/pages/1`),
    await sender.get(`/documents/${id}/evidence`),
    await server.page('/portal/montserrat-latin-500-normal.woff2')
  ]) {
    assert.equal(answer.status, 200);
  }
  console.log(
    `The installed esign serves the web app and signs. It brought ${installed.length} packages.`
  );
});
