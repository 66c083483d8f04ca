import { pdfFileName, type DocumentDetail } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { files } from '@/device/files';
import type { FileKey } from '@/types/files';
import { api } from './client';
import { useCompanyQuery } from './queries';
import { createStore, useStore } from './store';

const latestProgress = createStore({ documentId: '', fraction: 0 });

const revisionsOf = (id: string): FileKey => `downloads/${id}.r`;

function download(id: string, which: 'file' | 'signed', signal?: AbortSignal) {
  const onProgress = (fraction: number) => latestProgress.set({ documentId: id, fraction });
  onProgress(0);
  return api.download(`/documents/${encodeURIComponent(id)}/${which}`, { signal, onProgress });
}

/** From 0 to 1, while one of this document's files is downloading. */
export function useDownloadProgress(id: string) {
  const { documentId, fraction } = useStore(latestProgress);
  return documentId === id ? fraction : 0;
}

/** The document's PDF as it stands, on the device. Each revision is downloaded once. */
export function useDocumentFile({ id, revision }: Pick<DocumentDetail, 'id' | 'revision'>) {
  return useCompanyQuery(
    ['document-file', id, revision],
    async signal => {
      const key: FileKey = `${revisionsOf(id)}${revision}.pdf`;
      if (await files.has(key)) return key;
      const bytes = await download(id, 'file', signal);
      await files.remove(revisionsOf(id));
      await files.write(key, bytes);
      return key;
    },
    {
      // The first try runs offline too, since the file may be here already.
      networkMode: 'offlineFirst',
      // Someone else's signature must not take the page away from a reader.
      placeholderData: earlier => (earlier?.startsWith(revisionsOf(id)) ? earlier : undefined)
    }
  );
}

/** Hands the completed PDF to the share sheet, or to a browser's downloads. */
export function useShareSignedCopy({ id, title }: Pick<DocumentDetail, 'id' | 'title'>) {
  return useMutation({
    async mutationFn() {
      const key: FileKey = `downloads/${id}.signed.pdf`;
      if (!(await files.has(key))) await files.write(key, await download(id, 'signed'));
      await files.share(key, pdfFileName(title));
    }
  });
}
