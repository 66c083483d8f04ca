import type { LedgerEntry } from '@esign/domain';
import { useState } from 'react';
import { useStampLedger } from '@/api/stamp-quota';
import { EmptyState, IconBadge, PagedList, RoundButton, Row, Screen, Text } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { AddStampsSheet } from './AddStampsSheet';

export function StampLedgerScreen() {
  const words = useStrings().home.stamps;
  const ledger = useStampLedger();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={words.ledger}
      scroll={false}
      actions={<RoundButton icon="add" label={words.add} onPress={() => setAdding(true)} />}
    >
      <PagedList
        list={ledger}
        inset="badge"
        renderRow={entry => <LedgerRow entry={entry} />}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={words.ledgerEmpty}
            message={words.ledgerEmptyHint}
          />
        }
      />
      {adding && <AddStampsSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const words = useStrings().home.stamps;
  const format = useFormat();
  const added = entry.change > 0;
  return (
    <Row
      title={
        entry.documentTitle ?? (entry.actorName ? words.addedBy(entry.actorName) : words.added)
      }
      subtitle={[format.dateTime(entry.at), entry.serial].filter(Boolean).join('\n')}
      leading={
        <IconBadge icon={added ? 'add' : 'pricetag-outline'} tone={added ? 'good' : 'neutral'} />
      }
      trailing={
        <Text variant="strong" tone={added ? 'good' : 'ink'}>
          {`${added ? '+' : '−'}${format.number(Math.abs(entry.change))}`}
        </Text>
      }
    />
  );
}
