import { CanceledError } from 'axios';
import { online } from '@/api/reachability';
import { parseServerAddress, serverAddress } from '@/api/server-address';
import { exchange, http } from '@/api/transport';
import { palettes, paper, signerColour } from '@/theme';
import { progressEvent } from './support/network-progress';

function contrast(first: string, second: string) {
  const [dark, light] = [first, second]
    .map(hex => {
      const [r, g, b] = [1, 3, 5]
        .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map(part => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
      return 0.2126 * r + 0.7152 * g + 0.0722 * b;
    })
    .sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(palettes))(
  'all text in the %s scheme has a contrast of 4.5',
  (_, palette) => {
    const tones = Object.values(palette.tones);
    const grounds = [palette.ground, palette.card, palette.raised, palette.fill];
    const on = (inks: string[], behind: string[]) =>
      inks.flatMap(ink => behind.map(ground => [ink, ground]));
    const pairs = [
      ...on(
        [palette.ink, palette.inkMuted, palette.accent],
        [...grounds, ...tones.map(tone => tone.wash)]
      ),
      ...tones.flatMap(({ ink, wash }) => on([ink], [wash, ...grounds])),
      ...on(
        [palette.onSolid, palette.onSolidMuted],
        [palette.solid, palette.solidDeep, palette.solidBad]
      ),
      ...on(
        Array.from({ length: 8 }, (_, position) => signerColour(position).ink),
        [paper.sheet]
      )
    ];
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
  }
);

test.each([
  [' ESign.Example.co.id/ ', { origin: 'https://esign.example.co.id' }],
  ['https://esign.example.co.id:8443/api/v1?x', { origin: 'https://esign.example.co.id:8443' }],
  ['localhost:8080', { origin: 'http://localhost:8080' }],
  ['HTTP://127.0.0.1:8080', { origin: 'http://127.0.0.1:8080' }],
  ['http://[::1]:8080', { origin: 'http://[::1]:8080' }],
  ['http://192.168.1.5:8080', { problem: 'insecure' }],
  ['http://localhost.example.com', { problem: 'insecure' }],
  ['http://127.0.0.1@example.com', { problem: 'malformed' }],
  ['ftp://example.com', { problem: 'malformed' }],
  ['two words', { problem: 'malformed' }],
  ['', { problem: 'malformed' }]
])('the server address %j reads as %j', (typed, expected) => {
  expect(parseServerAddress(typed)).toEqual(expected);
});

describe('a call', () => {
  let sent;
  let answer;

  beforeEach(() => {
    jest.useFakeTimers();
    serverAddress.set('https://esign.test');
    online.set(true);
    http.defaults.adapter = config =>
      new Promise((resolve, reject) => {
        sent = config;
        answer = (status, data, headers = {}) => resolve({ status, data, headers, config });
        config.signal.addEventListener('abort', () => reject(new CanceledError()));
      });
  });
  afterEach(() => jest.useRealTimers());

  /** Resolves with the answer or the failure. */
  async function begin(call = {}) {
    const outcome = exchange({ url: '/documents', ...call }).catch(error => error);
    await jest.advanceTimersByTimeAsync(0);
    return { outcome };
  }

  test('that gets no answer in 20 s puts the app offline', async () => {
    const { outcome } = await begin();
    await jest.advanceTimersByTimeAsync(19_999);
    expect(online.get()).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(await outcome).toMatchObject({ kind: 'offline' });
    expect(online.get()).toBe(false);
  });

  test('goes on while a download moves, and ends 20 s after it stops', async () => {
    const onProgress = jest.fn();
    const { outcome } = await begin({ responseType: 'arraybuffer', onProgress });
    for (const loaded of [25, 50, 75]) {
      await jest.advanceTimersByTimeAsync(15_000);
      sent.onDownloadProgress({ loaded, total: 100 });
    }
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
    expect(sent.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject({ kind: 'offline' });
  });

  test('counts each uploaded byte once, and waits for the socket’s buffer to drain', async () => {
    const onProgress = jest.fn();
    const { outcome } = await begin({ method: 'POST', data: new FormData(), onProgress });
    for (const fraction of [0.25, 0.5, 1]) {
      sent.onUploadProgress(progressEvent('upload', fraction, 4_000_000));
      // 512 KB at 64 kbit/s.
      await jest.advanceTimersByTimeAsync(66_000);
    }
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 1]);
    expect(sent.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject({ kind: 'offline' });
  });

  const unavailable = (code: string) =>
    answer(503, { code, message: code }, { 'retry-after': '10' });

  test('that finds the server busy waits as told, and carries on', async () => {
    const { outcome } = await begin({ method: 'POST' });
    const first = sent;
    unavailable('server_busy');
    await jest.advanceTimersByTimeAsync(9_999);
    expect(sent).toBe(first);
    await jest.advanceTimersByTimeAsync(5_001);
    answer(200, 'done');
    expect(await outcome).toBe('done');
    expect(online.get()).toBe(true);
  });

  test('stops waiting for a busy server after two minutes, or when cancelled', async () => {
    const { outcome } = await begin();
    for (let tries = 0; tries < 13; tries++) {
      unavailable('server_busy');
      await jest.advanceTimersByTimeAsync(15_000);
    }
    expect(await outcome).toMatchObject({ kind: 'refused', status: 503 });

    const controller = new AbortController();
    const cancelled = await begin({ signal: controller.signal });
    unavailable('server_busy');
    await jest.advanceTimersByTimeAsync(1);
    controller.abort();
    expect(await cancelled.outcome).toMatchObject({ kind: 'abandoned' });
  });

  test('whose outcome the server does not know is repeated only if that is harmless', async () => {
    const { outcome } = await begin({ method: 'POST' });
    unavailable('not_ready');
    expect(await outcome).toMatchObject({ kind: 'refused', status: 503 });

    const keyed = await begin({ method: 'POST', headers: { 'Idempotency-Key': 'one' } });
    unavailable('not_ready');
    await jest.advanceTimersByTimeAsync(15_000);
    answer(200, 'done');
    expect(await keyed.outcome).toBe('done');
  });

  test('that its caller cancels leaves the app online', async () => {
    const controller = new AbortController();
    const { outcome } = await begin({ signal: controller.signal });
    controller.abort();
    expect(await outcome).toMatchObject({ kind: 'abandoned' });
    expect(online.get()).toBe(true);
  });

  test('that a proxy answers for a server that is down counts as offline', async () => {
    const { outcome } = await begin();
    answer(502, '<h1>Bad Gateway</h1>');
    expect(await outcome).toMatchObject({ kind: 'offline' });
  });

  test('for a file gives the reason of a refusal, which arrives as bytes', async () => {
    const { outcome } = await begin({ responseType: 'arraybuffer' });
    const body = { code: 'not_found', message: 'Tidak ada — maaf' };
    answer(404, Uint8Array.from(Buffer.from(JSON.stringify(body))).buffer);
    expect(await outcome).toMatchObject({ kind: 'refused', status: 404, body });
  });
});
