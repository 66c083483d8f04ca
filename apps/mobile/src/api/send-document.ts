import type { DocumentDetail, NewDocument } from '@esign/domain';
import { files } from '@/device/files';
import type { FileKey } from '@/types/files';
import { api } from './client';
import { refusalOf } from './failure';

interface Sending {
  /** Any number of tries with the same key make one document. */
  key: string;
  data: NewDocument;
  file: FileKey;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export async function sendDocument({ key, data, file, ...transfer }: Sending) {
  const form = new FormData();
  form.append('data', JSON.stringify(data));
  form.append('file', await files.uploadPart(file));
  return api.post<DocumentDetail>('/documents', form, {
    headers: { 'Idempotency-Key': key },
    ...transfer
  });
}

/** The document that a key has made, or null if the server has none. */
export async function findSentDocument(key: string, signal?: AbortSignal) {
  try {
    return await api.get<DocumentDetail>(`/documents/by-key/${encodeURIComponent(key)}`, {
      signal
    });
  } catch (error) {
    if (refusalOf(error, 'not_found')) return null;
    throw error;
  }
}
