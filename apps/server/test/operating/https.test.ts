import { X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, type webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { runCli, spawnServer, tempFolder } from '../support';

async function createCertificate() {
  const algorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned(
    { name: 'CN=localhost', keys, signingAlgorithm: algorithm },
    crypto
  );
  const key = KeyObject.from(keys.privateKey as webcrypto.CryptoKey);
  const folder = tempFolder();
  const env = { ESIGN_TLS_CERT: join(folder, 'cert.pem'), ESIGN_TLS_KEY: join(folder, 'key.pem') };
  writeFileSync(env.ESIGN_TLS_CERT, certificate.toString('pem'));
  writeFileSync(env.ESIGN_TLS_KEY, key.export({ type: 'pkcs8', format: 'pem' }));
  return { ca: certificate.toString('pem'), env };
}

it('serves HTTPS with the given certificate, and no plain HTTP', async () => {
  const { ca, env } = await createCertificate();
  const { url } = await spawnServer('serve', { env });
  const request = get(`${url}/api/v1/health`, { ca, servername: 'localhost', agent: false });
  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age=');
  await expect(fetch(`${url.replace('https', 'http')}/api/v1/health`)).rejects.toThrow();
});

it("explains a key that is not the certificate's", async () => {
  const [one, other] = [await createCertificate(), await createCertificate()];
  const env = { ...one.env, ESIGN_TLS_KEY: other.env.ESIGN_TLS_KEY, ESIGN_DATA_DIR: tempFolder() };
  expect((await runCli(['serve'], env)).stderr).toContain('its own private key');
});
