import { ERRORS, errorMessage, type ErrorCode } from '@esign/domain';
import { act } from '@testing-library/react-native';
import axios, { AxiosError, CanceledError } from 'axios';
import { File } from 'expo-file-system';
import { progressEvent } from './network-progress';

/** A method and a path without its query, such as `POST /documents/:id/sign`, or a RegExp of that. */
type Pattern = string | RegExp;

const matches = (pattern: Pattern, name: string) =>
  (typeof pattern === 'string'
    ? new RegExp(`^${pattern.replace(/:\w+/g, '[^/]+')}$`)
    : pattern
  ).test(name);

let rules = [];
let calls = [];

function interfere(pattern: Pattern, times: number, play) {
  const rule = { pattern, times, play };
  rules.push(rule);
  return () => void (rule.times = 0);
}

const silence = config => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

/** The way between the app and the real server. Each fault returns a function that ends it. */
export const network = {
  /** The call never reaches the server. */
  fail: (pattern: Pattern, { times = 1 } = {}) =>
    interfere(pattern, times, (_, config) => Promise.reject(silence(config))),

  /** The server does the work, and its answer is lost. */
  dropAnswer: (pattern: Pattern, { times = 1 } = {}) =>
    interfere(pattern, times, (deliver, config) =>
      deliver().then(() => Promise.reject(silence(config)))
    ),

  /** The call is answered with one of the server's errors, and does nothing. `retryAfter` is in seconds. */
  refuse: (
    pattern: Pattern,
    code: ErrorCode,
    { times = 1, retryAfter, ...details }: Record<string, unknown> = {}
  ) =>
    interfere(pattern, times as number, async (_, config) => ({
      status: ERRORS[code].status,
      headers: retryAfter ? { 'retry-after': String(retryAfter) } : {},
      data: {
        code,
        message: errorMessage(code, config.headers['Accept-Language'], details),
        ...details
      }
    })),

  /** The call waits until the returned function is called: before the server, or after it. */
  delay(pattern: Pattern, { times = 1, afterServer = false } = {}) {
    let open;
    const gate = new Promise(resolve => (open = resolve));
    const end = interfere(pattern, times, deliver =>
      afterServer ? deliver().then(answer => gate.then(() => answer)) : gate.then(deliver)
    );
    return async () => {
      end();
      await act(async () => open());
    };
  },

  /** The device loses its network, or regains it. */
  goOffline: () => act(async () => globalThis.phone.setNetwork(false)),
  goOnline: () => act(async () => globalThis.phone.setNetwork(true)),

  /** What the app has asked for, oldest first: `{ name, url, params, headers, body }`, and `move(fraction, bytes)` for a transfer. */
  calls: (pattern: Pattern = /./) => calls.filter(call => matches(pattern, call.name))
};

async function bodyOf(data) {
  if (!(data instanceof FormData)) return data ?? undefined;
  const parts = data
    .getParts()
    .map(async ({ fieldName, string, uri, name, type }) => [
      fieldName,
      string ?? { bytes: await new File(uri).bytes(), name, type }
    ]);
  return globalThis.backstage.multipart(await Promise.all(parts));
}

async function deliver(server, config, path: string) {
  const headers = config.headers.toJSON(true);
  const isForm = config.data instanceof FormData;
  if (isForm || config.data === undefined) delete headers['Content-Type'];
  const init = { method: config.method.toUpperCase(), headers, body: await bodyOf(config.data) };
  for (const progress of [0.5, 1]) config.onUploadProgress?.(progressEvent('upload', progress));

  const response = await server.fetch(
    globalThis.backstage.request(server.services.settings.publicUrl + path, init)
  );
  const bytes = Uint8Array.from(new Uint8Array(await response.arrayBuffer()));
  config.onDownloadProgress?.(progressEvent('download', 1));
  const data = config.responseType === 'arraybuffer' ? bytes.buffer : Buffer.from(bytes).toString();
  return { status: response.status, headers: Object.fromEntries(response.headers), data };
}

/** An axios adapter that hands each call to `server`, with no faults and no calls so far. */
export function adapterFor(server) {
  rules = [];
  calls = [];

  return async config => {
    const url = axios.getUri(config);
    const path = url.replace(/^\w+:\/\/[^/]+/, '');
    const name = `${config.method.toUpperCase()} ${path.replace(/^\/api\/v1|\?.*/g, '')}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const move = (fraction: number, bytes?: number) =>
      act(async () => {
        config.onUploadProgress?.(progressEvent('upload', fraction, bytes));
        config.onDownloadProgress?.(progressEvent('download', fraction, bytes));
      });
    calls.push({ name, url, params: config.params, headers: config.headers.toJSON(), body, move });
    if (!globalThis.phone.hasNetwork) throw silence(config);

    const rule = rules.find(({ pattern, times }) => times > 0 && matches(pattern, name));
    if (rule) rule.times -= 1;
    const pass = () => deliver(server, config, path);
    const aborted = new Promise((_, reject) =>
      config.signal?.addEventListener('abort', () => reject(new CanceledError()))
    );
    const answer = await Promise.race([rule ? rule.play(pass, config) : pass(), aborted]);
    return { headers: {}, ...answer, config };
  };
}
