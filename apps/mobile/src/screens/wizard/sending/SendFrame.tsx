import { useMutation } from '@tanstack/react-query';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { isOffline, refusalOf } from '@/api';
import { useStore } from '@/api/store';
import { Button, Notice, ProgressBar, Text } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { haptics } from '@/device/haptics';
import { useFailureText, useStrings } from '@/lang';
import { gap } from '@/theme';
import { AddStampsSheet } from '../../home/AddStampsSheet';
import { unfinishedOf } from '../problems';
import { StepFrame } from '../StepFrame';
import { useExpiryProblem } from '../steps/ExpiryCard';
import type { Wizard } from '../use-wizard';
import type { Quota } from './use-quota-shortfall';
import { STOPPED } from './use-sending';

interface SendFrameProps extends Pick<
  ComponentProps<typeof StepFrame>,
  'wizard' | 'content' | 'backward' | 'children'
> {
  quota: Quota;
  label: string;
}

/** Words a try that is known to have made no document. */
export function useNotSentText() {
  const t = useStrings().wizard.review;
  const explain = useFailureText();
  return (failure: unknown) => {
    if (failure === STOPPED) return t.stopped;
    // The quota's own message says this, for as long as it is true.
    if (!failure || refusalOf(failure, 'stamp_quota_exceeded')) return undefined;
    const [ofField] = Object.values(refusalOf(failure)?.fields ?? {});
    if (ofField) return ofField;
    return isOffline(failure) || refusalOf(failure, 'send_withdrawn')
      ? t.didNotArrive
      : explain(failure);
  };
}

/** A step that ends in Send, with whatever keeps that from going ahead shown beside it. */
export function SendFrame({ wizard, quota, label, backward, children, content }: SendFrameProps) {
  const { home, wizard: words } = useStrings();
  const { review: t, lot } = words;
  const { draft, document, sending } = wizard;
  const managesQuota = useCan('manageQuota');
  const notSentText = useNotSentText();
  const expiryProblem = useExpiryProblem(wizard);
  const [addingStamps, setAddingStamps] = useState(false);

  const unfinished = document || sending.isSending ? [] : unfinishedOf(draft);
  const waiting = unfinished.filter(({ file }) => !wizard.isBeingRead(file));
  const [first] = waiting;

  const start = useMutation({ mutationFn: quota.suffices });
  const send = () =>
    start.mutate(undefined, { onSuccess: suffices => (suffices ? wizard.send() : haptics.warn()) });

  function status() {
    if (sending.isSending) return document && <UploadProgress wizard={wizard} />;
    if (document?.unanswered) return <Notice tone="caution" message={t.unanswered} />;
    if (expiryProblem) return <Notice tone="bad" message={expiryProblem} />;
    if (quota.message) {
      return (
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
      );
    }
    if (document) {
      const failure = sending.failures[document.id];
      const message = notSentText(failure);
      return message && <Notice tone={failure === STOPPED ? 'neutral' : 'bad'} message={message} />;
    }

    if (first) return <Notice tone="caution" message={lot.unfinished(waiting.length)} />;
    return unfinished.length > 0 && <Notice message={lot.stillReading(unfinished.length)} />;
  }

  return (
    <StepFrame
      wizard={wizard}
      content={content}
      status={status()}
      backward={
        sending.isSending ? { label: t.stop, icon: 'stop', onPress: sending.stop } : backward
      }
      forward={
        first
          ? { label: lot.settle, onPress: () => wizard.open({ id: first.id, part: 'summary' }) }
          : {
              label,
              icon: document && 'paper-plane-outline',
              needsConnection: true,
              busy: sending.isSending || sending.isDone || start.isPending,
              onPress: send
            }
      }
    >
      {children}
      {addingStamps && <AddStampsSheet onClose={() => setAddingStamps(false)} />}
    </StepFrame>
  );
}

function UploadProgress({ wizard }: { wizard: Wizard }) {
  const t = useStrings().wizard;
  const fraction = useStore(wizard.sending.handover.progress);
  return (
    <View style={{ gap: gap.sm, paddingBottom: gap.xs }}>
      <Text variant="caption" tone="muted">
        {fraction < 1 ? t.review.uploading(Math.floor(fraction * 100)) : t.review.preparing}
      </Text>
      <ProgressBar value={fraction} label={t.file.upload} />
    </View>
  );
}
