import type {
  DocumentDetail,
  HeldUpload,
  NewDocument,
  Places,
  PlacesRequest,
  SentChoices,
  WithdrawnSend
} from '@esign/domain';
import { files } from '@/device/files';
import type { FileKey } from '@/types/files';
import { api } from './client';
import { download } from './downloads';
import { ApiFailure } from './failure';

interface Transfer {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export const uploadPath = (id: string) => `/uploads/${encodeURIComponent(id)}`;

async function formWith(file: FileKey, data?: NewDocument) {
  const form = new FormData();
  if (data) form.append('data', JSON.stringify(data));
  form.append('file', await files.uploadPart(file));
  return form;
}

/** The server's reason, when it is the PDF itself that it refuses. */
export function fileRefusalOf(error: unknown) {
  const isRefusal = error instanceof ApiFailure && [413, 422].includes(error.status ?? 0);
  return isRefusal && error.code !== 'invalid_input' ? error.code : undefined;
}

export const holdUpload = async (file: FileKey, transfer: Transfer) =>
  api.post<HeldUpload>('/uploads', await formWith(file), transfer);

export const fetchUpload = (id: string, signal: AbortSignal) =>
  api.get<HeldUpload>(uploadPath(id), { signal });

export const fetchPlaces = (id: string, layout: PlacesRequest, signal: AbortSignal) =>
  api.post<Places>(`${uploadPath(id)}/places`, layout, { signal });

/** If this does not get through, the server lets the file go by itself within a day. */
export function releaseUpload(id: string | undefined) {
  if (id) api.delete(uploadPath(id)).catch(() => undefined);
}

interface Sending extends Transfer {
  /** Any number of tries with the same key make one document. */
  key: string;
  data: NewDocument;
}

export function sendHeldUpload(id: string, { key, data, signal }: Sending) {
  const headers = { 'Idempotency-Key': key };
  return api.post<DocumentDetail>(`${uploadPath(id)}/send`, data, { headers, signal });
}

export async function sendWithFile(file: FileKey, { key, data, ...transfer }: Sending) {
  const headers = { 'Idempotency-Key': key };
  return api.post<DocumentDetail>('/documents', await formWith(file, data), {
    headers,
    ...transfer
  });
}

/** The document that a key has made. Null is final: that key can no longer make one. */
export async function withdrawSend(key: string) {
  const path = `/documents/by-key/${encodeURIComponent(key)}/withdraw`;
  return (await api.post<WithdrawnSend>(path)).document;
}

/** A sent document's PDF without our QR code and signatures, and what its sender chose. */
export function fetchAsSent(id: string) {
  const path = `/documents/${encodeURIComponent(id)}`;
  return Promise.all([
    download(`downloads/source-${id}.pdf`, `${path}/source`).then(files.readBytes),
    api.get<SentChoices>(`${path}/choices`)
  ]);
}
