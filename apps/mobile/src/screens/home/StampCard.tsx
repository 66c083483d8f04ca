import { router } from 'expo-router';
import { useState } from 'react';
import { useStampQuota } from '@/api/stamp-quota';
import { Card, FailureNotice, Row } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';
import { AddStampsSheet } from './AddStampsSheet';
import { CountRow } from './CountRow';

export function StampCard() {
  const words = useStrings().home.stamps;
  const format = useFormat();
  const { data: quota, error } = useStampQuota();
  const manages = useCan('manageQuota');
  const [adding, setAdding] = useState(false);
  if (!quota) return <FailureNotice error={error} />;
  return (
    <>
      <Card heading={words.heading} inset="icon">
        <CountRow
          icon="pricetag-outline"
          title={words.remaining}
          subtitle={quota.reserved > 0 ? words.reserved(format.number(quota.reserved)) : undefined}
          count={quota.remaining}
        />
        {manages && (
          <Row icon="add-circle-outline" title={words.add} onPress={() => setAdding(true)} />
        )}
        {manages && (
          <Row icon="receipt-outline" title={words.ledger} onPress={() => router.push('/stamps')} />
        )}
      </Card>
      {adding && <AddStampsSheet onClose={() => setAdding(false)} />}
    </>
  );
}
