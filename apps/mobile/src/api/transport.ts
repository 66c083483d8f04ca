import { errorBodySchema, type Language } from '@esign/domain';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { uploadedBytes } from '@/device/upload-progress';
import { ApiFailure } from './failure';
import { online } from './reachability';
import { serverAddress } from './server-address';

const PATIENCE_MS = 20_000;
/** An upload reports no progress while the socket empties a buffer of up to this size... */
const SOCKET_BUFFER_BYTES = 512 * 1024;
/** ...at no less than 64 kbit/s, the speed of a data plan that has run out. */
const SLOWEST_BYTES_PER_MS = 8;
/** How long, in all, a call waits for a server that says that it is busy. */
const BUSY_PATIENCE_MS = 120_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** XHR is the one adapter that reports upload progress and takes a phone's `{uri}` form parts. */
export const http = axios.create({ adapter: 'xhr', validateStatus: null });

export function setRequestLanguage(language: Language) {
  http.defaults.headers.common['Accept-Language'] = language;
}

export interface Call extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'responseType' | 'adapter'
> {
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** Doing it twice is doing it once. A GET, a PUT and a call with an Idempotency-Key are so anyway. */
  idempotent?: boolean;
  /** From 0 to 1: of the upload when the call has a body, otherwise of the download. */
  onProgress?: (fraction: number) => void;
}

function errorBodyOf(data: unknown) {
  try {
    // A refused download arrives as bytes.
    const isBytes = typeof data === 'object' && data !== null && 'byteLength' in data;
    const json: unknown = isBytes
      ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer))
      : data;
    return errorBodySchema.loose().parse(json);
  } catch {
    return undefined;
  }
}

/**
 * One try, which is given up after 20 s in which no byte can have moved. axios's own timeout would
 * also cut short a slow transfer that is going well. Resolves with nothing if no answer came.
 */
async function attempt(origin: string, { signal, onProgress, ...call }: Call) {
  const controller = new AbortController();
  const giveUp = () => controller.abort();
  let patience: ReturnType<typeof setTimeout> | undefined = setTimeout(giveUp, PATIENCE_MS);
  function moved(bytes: number, total: number | undefined, buffered = 0) {
    if (patience === undefined) return;
    clearTimeout(patience);
    patience = setTimeout(giveUp, PATIENCE_MS + buffered / SLOWEST_BYTES_PER_MS);
    if (total) onProgress?.(bytes / total);
  }
  const transfer: AxiosRequestConfig = {};
  if (call.data instanceof FormData) {
    transfer.onUploadProgress = event => {
      const bytes = uploadedBytes(event);
      moved(bytes, event.total, Math.min(bytes, SOCKET_BUFFER_BYTES));
    };
  } else if (call.responseType || call.adapter) {
    transfer.onDownloadProgress = ({ loaded, total }) => moved(loaded, total);
  }
  signal?.addEventListener('abort', giveUp);

  try {
    return await http.request<unknown>({
      ...call,
      ...transfer,
      baseURL: `${origin}/api/v1`,
      allowAbsoluteUrls: false,
      signal: controller.signal
    });
  } catch (error) {
    if (axios.isAxiosError(error) || axios.isCancel(error)) return undefined;
    throw error;
  } finally {
    clearTimeout(patience);
    patience = undefined;
    signal?.removeEventListener('abort', giveUp);
  }
}

function pause(milliseconds: number, signal?: AbortSignal) {
  return new Promise<void>(resolve => {
    const timer = setTimeout(end, milliseconds);
    signal?.addEventListener('abort', end);
    function end() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      resolve();
    }
  });
}

/** How long a busy server asks to be left, and up to half more, so that callers do not return as one. */
function respiteOf({ status, headers }: AxiosResponse) {
  const seconds = Number.parseInt(String(headers['retry-after']), 10);
  if (status !== 503 || Number.isNaN(seconds)) return undefined;
  return Math.max(1, seconds) * 1000 * (1 + Math.random() / 2);
}

const isIdempotent = ({ method = 'GET', headers = {}, idempotent }: Call) =>
  idempotent || method === 'GET' || method === 'PUT' || 'Idempotency-Key' in headers;

/** One exchange with the server, without credentials. It waits out a server that is busy. */
export async function exchange<T>(call: Call, waited = 0): Promise<T> {
  const origin = serverAddress.get();
  if (!origin) throw new ApiFailure('offline');
  const response = call.signal?.aborted ? undefined : await attempt(origin, call);
  if (call.signal?.aborted) throw new ApiFailure('abandoned');

  const body = response && response.status >= 300 ? errorBodyOf(response.data) : undefined;
  const respite = response && respiteOf(response);
  // A server that lost its database cannot tell whether the work was done.
  const mayRepeat = body?.code !== 'not_ready' || isIdempotent(call);
  if (respite && mayRepeat && waited + respite <= BUSY_PATIENCE_MS) {
    await pause(respite, call.signal);
    // What was meant for one server never goes to another.
    if (serverAddress.get() !== origin) throw new ApiFailure('abandoned');
    return exchange(call, waited + respite);
  }

  // A proxy that answers for a server that is down is no better than silence.
  const answered =
    response !== undefined && (body !== undefined || !GATEWAY_STATUSES.includes(response.status));
  online.set(answered);
  if (!answered) throw new ApiFailure('offline');
  if (response.status >= 300) throw new ApiFailure('refused', response.status, body);
  return response.data as T;
}

/** Whether an eSign server answers at `origin`. Asking leaves the offline banner as it is. */
export async function serverAnswers(origin: string) {
  const response = await http
    .get<unknown>(`${origin}/api/v1/health`, { timeout: 8000 })
    .catch(() => undefined);
  return response?.status === 200 && typeof response.data === 'object';
}
