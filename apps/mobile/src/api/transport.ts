import { errorBodySchema, type Language } from '@esign/domain';
import axios, { type AxiosProgressEvent, type AxiosRequestConfig } from 'axios';
import { ApiFailure } from './failure';
import { online } from './reachability';
import { serverAddress } from './server-address';

const PATIENCE_MS = 20_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** XHR is the one adapter that reports upload progress and takes a phone's `{uri}` form parts. */
export const http = axios.create({ adapter: 'xhr', validateStatus: null });

export function setRequestLanguage(language: Language) {
  http.defaults.headers.common['Accept-Language'] = language;
}

export interface Call extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'responseType'
> {
  headers?: Record<string, string>;
  signal?: AbortSignal;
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
 * One exchange with the server, without credentials. It is given up after 20 s in which no byte
 * moved; axios's own timeout would also cut short a slow transfer that is going well.
 */
export async function exchange<T>({ signal, onProgress, ...call }: Call): Promise<T> {
  const origin = serverAddress.get();
  if (!origin) throw new ApiFailure('offline');
  if (signal?.aborted) throw new ApiFailure('abandoned');

  const controller = new AbortController();
  const giveUp = () => controller.abort();
  let patience: ReturnType<typeof setTimeout> | undefined = setTimeout(giveUp, PATIENCE_MS);
  const onMovement = (reported: boolean) => (event: AxiosProgressEvent) => {
    if (patience === undefined) return;
    clearTimeout(patience);
    patience = setTimeout(giveUp, PATIENCE_MS);
    if (reported && event.progress !== undefined) onProgress?.(event.progress);
  };
  signal?.addEventListener('abort', giveUp);

  const response = await http
    .request<unknown>({
      ...call,
      baseURL: `${origin}/api/v1`,
      allowAbsoluteUrls: false,
      signal: controller.signal,
      onUploadProgress: call.data instanceof FormData ? onMovement(true) : undefined,
      onDownloadProgress: call.responseType ? onMovement(!call.data) : undefined
    })
    .catch((error: unknown) => {
      if (axios.isAxiosError(error) || axios.isCancel(error)) return undefined;
      throw error;
    })
    .finally(() => {
      clearTimeout(patience);
      patience = undefined;
      signal?.removeEventListener('abort', giveUp);
    });

  if (signal?.aborted) throw new ApiFailure('abandoned');
  const body = response && response.status >= 300 ? errorBodyOf(response.data) : undefined;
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
