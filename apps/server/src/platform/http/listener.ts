import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE, SECOND } from '../clock';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings/settings';
import { systemErrorCode } from '../storage/error-code';
import { ApiError } from './api-error';

type Fetch = Parameters<typeof getRequestListener>[0];

const OPTIONS = {
  // Longer than a proxy keeps its connections, so that it never reuses one as we close it.
  keepAliveTimeout: 65 * SECOND,
  // 20 MB over a poor mobile connection. One that stalls is ended by the idle limit instead.
  requestTimeout: 30 * MINUTE
};
const IDLE_LIMIT = 2 * MINUTE;
/** What an upload or download has left once the server is stopping. Its client can repeat it. */
const TRANSFER_GRACE = 3 * SECOND;

const notReady: Fetch = () => {
  const error = new ApiError('not_ready');
  return Response.json(error.describe('en'), { status: error.status, headers: error.headers });
};

async function createTlsServer(tls: NonNullable<Settings['tls']>): Promise<Server> {
  const https = await import('node:https');
  const read = (name: string, file: string) =>
    readFile(file).catch((error: unknown) => {
      throw new OperatorError(
        `${name} names ${file}, which cannot be read (${systemErrorCode(error)}).`
      );
    });
  const cert = await read('ESIGN_TLS_CERT', tls.certFile);
  const key = await read('ESIGN_TLS_KEY', tls.keyFile);
  try {
    return https.createServer({ ...OPTIONS, cert, key, minVersion: 'TLSv1.2' });
  } catch (error) {
    throw new OperatorError(
      'ESIGN_TLS_CERT and ESIGN_TLS_KEY must be PEM files holding a certificate and its own ' +
        `private key, without a passphrase (${systemErrorCode(error)}).`
    );
  }
}

/** Takes the port at once, and answers 503 until it is given an app. */
export async function listen({ host, port, tls }: Settings) {
  const server = tls ? await createTlsServer(tls) : createServer(OPTIONS);
  let fetch = notReady;
  let draining = false;
  const inFlight = new Map<ServerResponse, Promise<unknown>>();

  const respond = getRequestListener((request, env) => fetch(request, env));
  server.setTimeout(IDLE_LIMIT).on('request', (request, response) => {
    if (draining) response.setHeader('Connection', 'close');
    // Both count: a batch goes on after its caller has left, and a download after its handler.
    const closed = new Promise(done => response.once('close', done));
    const served = Promise.allSettled([respond(request, response), closed]);
    inFlight.set(response, served);
    void served.then(() => inFlight.delete(response));
  });

  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    const code = systemErrorCode(error);
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check ESIGN_HOST and PORT.`
    );
  });

  return {
    port: (server.address() as AddressInfo).port,
    serve: (app: Fetch) => void (fetch = app),
    /** Takes no new connections, and waits for the requests that have begun. */
    async drain() {
      draining = true;
      server.close();
      const cutting = setInterval(() => {
        for (const response of inFlight.keys()) {
          if (response.headersSent || !response.req.complete) response.destroy();
        }
      }, TRANSFER_GRACE);
      while (inFlight.size > 0) await Promise.all(inFlight.values());
      clearInterval(cutting);
      server.closeAllConnections();
    }
  };
}
