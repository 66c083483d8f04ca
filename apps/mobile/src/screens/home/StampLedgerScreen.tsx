import type { LedgerEntry } from '@esign/domain';
import { useState } from 'react';
import { refreshCompanyData } from '@/api';
import { useStampLedger, useStampQuota, type QuotaChange } from '@/api/stamp-quota';
import {
  Card,
  EmptyState,
  FailureNotice,
  IconBadge,
  PagedList,
  RoundButton,
  Row,
  Screen,
  Text
} from '@/components';
import { useFormat, useStrings } from '@/lang';
import { CountRow } from './CountRow';
import { QuotaSheet } from './QuotaSheet';

export function StampLedgerScreen() {
  const words = useStrings().home.stamps;
  const ledger = useStampLedger();
  const [change, setChange] = useState<QuotaChange>();
  return (
    <Screen
      title={words.ledger}
      scroll={false}
      actions={<RoundButton icon="add" label={words.add} onPress={() => setChange('add')} />}
    >
      <PagedList
        list={ledger}
        onRefresh={() => refreshCompanyData('stamp-quota')}
        header={<Balance onTakeBack={() => setChange('takeBack')} />}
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
      {change && <QuotaSheet change={change} onClose={() => setChange(undefined)} />}
    </Screen>
  );
}

/** From the sum of the entries to the figure on Home. */
function Balance({ onTakeBack }: { onTakeBack: () => void }) {
  const words = useStrings().home.stamps;
  const { data: quota, error } = useStampQuota();
  if (!quota) return <FailureNotice error={error} />;
  return (
    <Card>
      <CountRow title={words.balance} count={quota.remaining + quota.reserved} />
      <CountRow title={words.reservations} count={quota.reserved} />
      <CountRow strong title={words.remaining} count={quota.remaining} />
      {quota.remaining > 0 && <Row tone="accent" title={words.takeBack} onPress={onTakeBack} />}
    </Card>
  );
}

function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const words = useStrings().home.stamps;
  const format = useFormat();
  const added = entry.change > 0;
  return (
    <Row
      title={
        entry.documentTitle ??
        words.changes[added ? 'add' : 'takeBack'].entry(entry.actorName ?? '')
      }
      subtitle={[format.dateTime(entry.at), entry.serial].filter(Boolean).join('\n')}
      leading={
        <IconBadge
          icon={entry.documentTitle ? 'pricetag-outline' : added ? 'add' : 'remove'}
          tone={added ? 'good' : 'neutral'}
        />
      }
      trailing={
        <Text variant="strong" tone={added ? 'good' : 'ink'}>
          {`${added ? '+' : '−'}${format.number(Math.abs(entry.change))}`}
        </Text>
      }
    />
  );
}
