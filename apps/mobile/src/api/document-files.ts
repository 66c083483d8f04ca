import { pdfFileName } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { files } from '@/device/files';
import { download } from './downloads';

/** Hands one of a completed document's PDFs to the share sheet, or to a browser's downloads. */
export function useSharePdf(
  { id, revision }: { id: string; revision: number },
  which: 'signed' | 'evidence'
) {
  const [progress, setProgress] = useState(0);
  const share = useMutation({
    async mutationFn(title: string) {
      setProgress(0);
      const key = await download(
        `downloads/${id}/${which}-${revision}.pdf`,
        `/documents/${encodeURIComponent(id)}/${which}`,
        { onProgress: setProgress }
      );
      await files.share(key, pdfFileName(title));
    }
  });
  return { ...share, progress };
}
