import { router, type Href } from 'expo-router';
import { Button, Notice, useAnnouncement } from '@/components';
import { useStrings } from '@/lang';
import type { Remedy } from './item-state';
import type { BulkDocument } from './selection';

interface RemedyNoticeProps {
  remedy: Remedy;
  document: Pick<BulkDocument, 'id' | 'senderName'>;
  /** The batch is running, and must not be covered by another screen. */
  held: boolean;
}

/** What to do about a failure, with the way there where the app has one. */
export function RemedyNotice({ remedy, document, held }: RemedyNoticeProps) {
  const { remedies, ways } = useStrings().bulk;
  const advice = remedies[remedy];
  const message = typeof advice === 'string' ? advice : advice(document.senderName);
  useAnnouncement(message);
  const toDocument = [ways.openDocument, `/documents/${document.id}`] as const;
  const destinations: Partial<Record<Remedy, readonly [label: string, href: Href]>> = {
    renew: [ways.renew, '/certificate'],
    verify: [ways.verify, '/certificate'],
    awaitTurn: toDocument,
    askForAnother: toDocument,
    readReason: toDocument,
    askSender: toDocument
  };
  const [label, href] = destinations[remedy] ?? [];
  return (
    <Notice icon="bulb-outline" message={message}>
      {label && href && (
        <Button compact label={label} disabled={held} onPress={() => router.push(href)} />
      )}
    </Notice>
  );
}
