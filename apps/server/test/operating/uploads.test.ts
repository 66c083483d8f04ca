import { LIMITS } from '@esign/domain';
import { sizedPdf } from '@esign/pades/testing';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { filesUnder, formOf, spawnServer, type SpawnedServer } from '../support';
import { demoSender } from '../support/demo';

const MEGABYTE = 1024 * 1024;
const filesOf = ({ dataDir }: SpawnedServer, folder = '') =>
  filesUnder(join(dataDir, 'files', folder));

/** Begins a POST /documents of which the test writes the body itself. */
async function begin(server: SpawnedServer, headers: Record<string, string>, form: FormData) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const type = { 'content-type': encoded.headers.get('content-type')!, ...headers };
  const post = request(`${server.url}/api/v1/documents`, { method: 'POST', headers: type });
  const answer = once(post, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: (await json(response)) as { code?: string; id?: string; fields?: object }
  }));
  return { post, body, answer };
}

describe('uploads over a socket', () => {
  it('are refused with a reason that the client gets to see, and leave nothing behind', async () => {
    const server = await spawnServer('demo');
    const { sender, upload } = await demoSender(server);
    const before = filesOf(server);

    /** Like most clients, reads the answer only after it has sent everything. */
    async function send(form: FormData, headers = sender.headers, edit = (body: Buffer) => body) {
      const { post, body, answer } = await begin(server, headers, form);
      await once(post.end(edit(body)), 'finish');
      return (await answer).body;
    }
    const ofSize = (bytes: number) => upload(Buffer.alloc(bytes));
    expect((await send(await ofSize(LIMITS.pdfBytes))).code).toBe('not_a_pdf');
    expect((await send(await ofSize(LIMITS.pdfBytes + 1))).code).toBe('file_too_large');
    expect((await send(await ofSize(2 * LIMITS.pdfBytes))).code).toBe('file_too_large');
    expect((await send(await ofSize(LIMITS.pdfBytes), {})).code).toBe('unauthenticated');

    const form = await ofSize(MEGABYTE);
    const cutShort = (body: Buffer) => body.subarray(0, -100);
    const badHeader = (body: Buffer) =>
      Buffer.from(body.toString('latin1').replace(/Content-Type:/, '\0:'), 'latin1');
    expect((await send(form, sender.headers, cutShort)).code).toBe('malformed_request');
    expect((await send(form, sender.headers, badHeader)).code).toBe('malformed_request');
    expect((await sender.post('/documents', {})).body.code).toBe('malformed_request');
    expect((await send(formOf({ data: '{}' }))).fields).toHaveProperty('file');

    const dropped = await begin(server, sender.headers, form);
    dropped.post.write(cutShort(dropped.body));
    await vi.waitUntil(() => filesOf(server, 'tmp').length === 1, 10_000);
    dropped.post.destroy();
    await expect(dropped.answer).rejects.toThrow();
    await vi.waitFor(() => expect(filesOf(server)).toEqual(before), 10_000);

    const asFile = await upload();
    asFile.set('data', new Blob([asFile.get('data')!], { type: 'application/json' }));
    expect((await send(asFile)).id).toBeDefined();
    expect(server.output()).not.toContain('"level":"error"');
  });

  it('are finished before a shutdown', async () => {
    const server = await spawnServer('demo', { env: { ESIGN_LOG_LEVEL: 'info' } });
    const { sender, upload } = await demoSender(server);
    const { post, body, answer } = await begin(server, sender.headers, await upload());
    post.write(body.subarray(0, -100));
    await vi.waitUntil(() => filesOf(server, 'tmp').length === 1, 10_000);

    const stopped = server.stop('SIGTERM');
    await vi.waitUntil(() => server.output().includes('finishing'), 10_000);
    await expect(server.api.get('/health')).rejects.toThrow();
    post.end(body.subarray(-100));
    expect((await answer).status).toBe(201);
    expect(await stopped).toBe(0);
  });

  it('and downloads that have stalled do not hold up a stop', async () => {
    const server = await spawnServer('demo');
    const { sender, upload } = await demoSender(server);
    const { id } = (await sender.post('/documents', await upload(await sizedPdf(19 * MEGABYTE))))
      .body;
    const unread = await fetch(`${server.url}/api/v1/documents/${id}/file`, {
      headers: sender.headers
    });
    expect(await server.stop('SIGTERM')).toBe(0);
    await expect(unread.arrayBuffer()).rejects.toThrow();
  });

  it.skipIf(process.platform === 'win32')(
    'say when the disk is full, and keep nothing',
    async () => {
      // To this process the disk is full once any file reaches 4 MB.
      const launcher = ['bash', '-c', 'ulimit -f 4096; exec "$@"', 'bash'];
      const server = await spawnServer('demo', { launcher });
      const { sender, upload } = await demoSender(server);
      const state = async () => ({
        files: filesOf(server),
        counts: (await sender.get('/documents/counts')).body,
        quota: (await sender.get('/stamp-quota')).body
      });

      let before = await state();
      const large = await sender.post('/documents', await upload(await sizedPdf(6 * MEGABYTE)));
      expect([large.status, large.body.code]).toEqual([507, 'storage_full']);
      expect(await state()).toEqual(before);

      // Small files fit, until it is the database that cannot grow.
      let answer;
      while ((answer = await sender.post('/documents', await upload())).status === 201) {
        before = await state();
      }
      expect([answer.status, answer.body.code]).toEqual([507, 'storage_full']);
      expect(await state()).toEqual(before);
    }
  );
});
