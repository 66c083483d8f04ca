import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createDownloadResumable, FileSystemSessionType } from 'expo-file-system/legacy';
import type { FileKey } from '@/types/files';
import { writeAside } from './files';

/**
 * An axios adapter with which native code writes the answer to a file, so that its bytes never cross
 * the JS thread. It takes the legacy call because the newer ones throw away a refusal's body.
 */
export function downloadTo(key: FileKey): AxiosAdapter {
  return config =>
    writeAside(key, async (partial, keep) => {
      const task = createDownloadResumable(
        axios.getUri(config),
        partial.uri,
        {
          headers: config.headers.toJSON(true) as Record<string, string>,
          // A background session would wait for a lost network instead of failing.
          sessionType: FileSystemSessionType.FOREGROUND
        },
        ({ totalBytesWritten: loaded, totalBytesExpectedToWrite: total }) =>
          config.onDownloadProgress?.({
            loaded,
            bytes: loaded,
            lengthComputable: total > 0,
            total: total > 0 ? total : undefined
          })
      );
      config.signal?.addEventListener?.('abort', () => void task.cancelAsync());
      const answer = await task.downloadAsync().catch(() => undefined);
      // Nothing else makes a finished task drop its progress listener.
      await task.cancelAsync();
      if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

      const { status } = answer;
      const headers = Object.fromEntries(
        Object.entries(answer.headers).map(([name, value]) => [name.toLowerCase(), value])
      );
      const data = status < 300 ? await keep() : await partial.text();
      return { status, statusText: '', headers, data, config };
    });
}
