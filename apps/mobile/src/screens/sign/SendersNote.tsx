import type { DocumentSummary } from '@esign/domain';
import { Notice } from '@/components';
import { useStrings } from '@/lang';

export function SendersNote({ senderName, note }: Pick<DocumentSummary, 'senderName' | 'note'>) {
  const t = useStrings().sign;
  return note ? (
    <Notice icon="chatbubble-outline" title={t.noteFrom(senderName)} message={note} />
  ) : null;
}
