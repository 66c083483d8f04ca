import type { DocumentDetail } from '@esign/domain';
import { useEffect } from 'react';
import { useDocumentFile } from '@/api/document-files';
import { PendingState } from '@/components';
import { Downloading } from './Downloading';
import { PageScroller } from './PageScroller';

interface DocumentReaderProps {
  document: DocumentDetail;
  /** Called once the file is on the device and showing. */
  onReady?: () => void;
}

/** Every page of a sent document. It fills its parent. */
export function DocumentReader({ document, onReady }: DocumentReaderProps) {
  const query = useDocumentFile(document);
  const isReady = query.data !== undefined;

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (query.data) return <PageScroller key={document.id} document={document} file={query.data} />;
  return query.error || query.isPaused ? (
    <PendingState query={query} />
  ) : (
    <Downloading documentId={document.id} />
  );
}
