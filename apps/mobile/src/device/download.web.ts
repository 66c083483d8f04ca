import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';
import type { FileKey } from '@/types/files';
import { keepBlob } from './files.web';

export function downloadTo(key: FileKey): AxiosAdapter {
  return async config => {
    const response: AxiosResponse<Blob> = await axios.getAdapter('xhr')({
      ...config,
      responseType: 'blob'
    });
    const { status, data: blob } = response;
    return { ...response, data: status < 300 ? await keepBlob(key, blob) : await blob.text() };
  };
}
