import { useEffect, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { useStore } from '@/api/store';
import { Button, FailureNotice, Notice, ProgressBar, Text } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { AddStampsSheet } from '../../home/AddStampsSheet';
import { StepFrame } from '../StepFrame';
import { useQuotaShortfall } from '../use-quota-shortfall';
import type { Sending } from '../use-sending';
import type { Wizard } from '../use-wizard';
import { DraftSummary } from './DraftSummary';
import { ExpiryCard } from './ExpiryCard';

/** Send appears where Next was, so the second half of a double tap must not reach it. */
const SETTLE_MS = 400;

export function ReviewStep({ wizard }: { wizard: Wizard }) {
  const { home, wizard: words } = useStrings();
  const t = words.review;
  const { draft, sending } = wizard;
  const quota = useQuotaShortfall(draft.stamps.length);
  const managesQuota = useCan('manageQuota');
  const [addingStamps, setAddingStamps] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const [settled, setSettled] = useState(false);
  const hasProblem = Object.keys(wizard.problems).length > 0;

  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (hasProblem) scroller.current?.scrollTo({ y: 0 });
  }, [hasProblem]);

  function send() {
    if (!quota.message) return wizard.next();
    haptics.warn();
    // An admin may have added stamps meanwhile.
    quota.recheck();
  }

  const status = sending.isSending ? (
    <UploadProgress progress={sending.progress} />
  ) : quota.message ? (
    <Notice tone="bad" message={quota.message}>
      {managesQuota && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={home.stamps.add}
          needsConnection
          onPress={() => setAddingStamps(true)}
        />
      )}
    </Notice>
  ) : sending.error ? (
    <FailureNotice error={sending.error} />
  ) : (
    draft.unanswered !== null && <Notice tone="caution" message={t.unanswered} />
  );

  return (
    <StepFrame
      wizard={wizard}
      scrollRef={scroller}
      status={status}
      backward={
        sending.isSending ? { label: t.stop, icon: 'stop', onPress: sending.stop } : undefined
      }
      forward={{
        label: t.send,
        icon: 'paper-plane-outline',
        needsConnection: true,
        disabled: !settled,
        busy: sending.isSending,
        onPress: send
      }}
    >
      <ExpiryCard wizard={wizard} />
      {draft.file && (
        <DraftSummary wizard={wizard} file={draft.file} stampsLeft={quota.remaining} />
      )}
      {addingStamps && <AddStampsSheet onClose={() => setAddingStamps(false)} />}
    </StepFrame>
  );
}

function UploadProgress({ progress }: Pick<Sending, 'progress'>) {
  const t = useStrings().wizard.review;
  const fraction = useStore(progress);
  return (
    <View style={{ gap: gap.sm, paddingBottom: gap.xs }}>
      <Text variant="caption" tone="muted">
        {fraction < 1 ? t.uploading(Math.floor(fraction * 100)) : t.preparing}
      </Text>
      <ProgressBar value={fraction} label={t.uploadProgress} />
    </View>
  );
}
