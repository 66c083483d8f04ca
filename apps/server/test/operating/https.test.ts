import { once } from 'node:events';
import { get } from 'node:https';
import { expect, it } from 'vitest';
import { runCli, spawnServer, tempFolder } from '../support';
import { loopbackCertificate } from '../support/tls';

it('serves HTTPS with the given certificate, and no plain HTTP', async () => {
  const { cert, certFile, keyFile } = await loopbackCertificate();
  const env = { ESIGN_TLS_CERT: certFile, ESIGN_TLS_KEY: keyFile };
  const { url } = await spawnServer('serve', { env });
  const request = get(`${url}/api/v1/health`, { ca: cert, agent: false });
  const [response] = await once(request, 'response');
  response.resume();
  expect(response.statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age=');
  await expect(fetch(`${url.replace('https', 'http')}/api/v1/health`)).rejects.toThrow();
});

it("explains a key that is not the certificate's", async () => {
  const [one, other] = [await loopbackCertificate(), await loopbackCertificate()];
  const env = {
    ESIGN_TLS_CERT: one.certFile,
    ESIGN_TLS_KEY: other.keyFile,
    ESIGN_DATA_DIR: tempFolder()
  };
  expect((await runCli(['serve'], env)).stderr).toContain('its own private key');
});
