import type { ComponentProps } from 'react';
import { PreviewPanel } from '@/screens/bulk-sign/PreviewPanel';
import { SamplePage } from '../pictures/SamplePage';
import { WRONG_INVOICE } from './documents';
import { usePractice } from './use-practice';

/** The real preview around a practice page. It shows in its list's place. */
export function PracticePreview(
  props: Pick<
    ComponentProps<typeof PreviewPanel>,
    'document' | 'documents' | 'onToggle' | 'onPreview'
  >
) {
  const { selection, rehearsal } = usePractice();
  const { id } = props.document;
  return (
    <PreviewPanel {...props} selected={selection.has(id)}>
      <SamplePage id={id} ringed={id === WRONG_INVOICE && rehearsal.sawWrongInvoice} />
    </PreviewPanel>
  );
}
