import { downloadTo } from '@/device/download';
import { files } from '@/device/files';
import type { FileKey } from '@/types/files';
import { api } from './client';
import { useCompanyQuery } from './queries';
import type { Call } from './transport';

/** Has what the API answers at `path` written straight to a file, unless that is here already. */
export async function download(
  key: FileKey,
  path: string,
  options?: Pick<Call, 'params' | 'signal' | 'onProgress'>
) {
  if (!(await files.has(key))) await api.get(path, { ...options, adapter: downloadTo(key) });
  return key;
}

/** The first try runs offline too, since the file may be on the device. */
export const fromDeviceFirst = { networkMode: 'offlineFirst' } as const;

/** A download as a query, whose data is its key once the file is on the device. */
export function useDownload(
  key: FileKey,
  path: string,
  { params, enabled }: Pick<Call, 'params'> & { enabled?: boolean } = {}
) {
  return useCompanyQuery(['download', key], signal => download(key, path, { params, signal }), {
    ...fromDeviceFirst,
    enabled
  });
}
