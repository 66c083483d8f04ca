import { CanceledError } from 'axios';
import { online } from '@/api/reachability';
import { parseServerAddress, serverAddress } from '@/api/server-address';
import { exchange, http } from '@/api/transport';
import { palettes, paper, signerColour } from '@/theme';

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
        answer = (status, data) => resolve({ status, data, headers: {}, config });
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

  test.each([
    ['onUploadProgress', { method: 'POST', data: new FormData() }],
    ['onDownloadProgress', { responseType: 'arraybuffer' }]
  ])('goes on while %s shows movement, and ends 20 s after it stops', async (event, call) => {
    const onProgress = jest.fn();
    const { outcome } = await begin({ ...call, onProgress });
    for (const progress of [0.25, 0.5, 0.75]) {
      await jest.advanceTimersByTimeAsync(15_000);
      sent[event]({ progress });
    }
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75]);
    expect(sent.signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await outcome).toMatchObject({ kind: 'offline' });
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
