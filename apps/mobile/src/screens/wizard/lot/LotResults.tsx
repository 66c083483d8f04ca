import { router } from 'expo-router';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, CardList, Hero, IconBadge, ProgressBar, Row, usePalette } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { unsentOf } from '../drafts/draft';
import { useFileRefusal } from '../FileFacts';
import { SendFrame, useNotSentText } from '../sending/SendFrame';
import { useQuotaShortfall } from '../sending/use-quota-shortfall';
import { StepFrame } from '../StepFrame';
import type { DocumentProps, Wizard } from '../use-wizard';

/** What has become of each document since Send. */
export function LotResults({ wizard }: { wizard: Wizard }) {
  const { common, wizard: words } = useStrings();
  const t = words.lot;
  const { draft, sending } = wizard;
  const { documents } = draft;
  const { isSending, isDone } = sending;
  const quota = useQuotaShortfall(draft);
  const unsent = unsentOf(draft);
  const sent = documents.filter(({ sentId }) => sentId);
  const title = t.sentOf(sent.length, documents.length);

  const list = (
    <CardList
      items={isSending ? documents : [...unsent, ...sent]}
      inset="badge"
      header={
        <View style={styles.summary}>
          {isDone ? (
            <Hero icon="checkmark-circle-outline" tone="good" title={title} message={t.allSent} />
          ) : isSending ? (
            <>
              <Hero icon="paper-plane-outline" title={title} message={t.keepOpen} />
              <ProgressBar value={sent.length / documents.length} label={title} />
            </>
          ) : (
            <Hero icon="alert-circle-outline" tone="caution" title={title} message={t.restIsKept} />
          )}
        </View>
      }
      renderRow={document => <ResultRow wizard={wizard} document={document} />}
    />
  );

  return isDone ? (
    <StepFrame wizard={wizard} content="list" onDone={() => router.dismissTo('/documents')}>
      {list}
    </StepFrame>
  ) : (
    <SendFrame
      wizard={wizard}
      quota={quota}
      content="list"
      label={isSending ? t.sending : t.sendRest(unsent.length)}
      backward={{ label: common.goBack, onPress: () => wizard.goTo('review') }}
    >
      {list}
    </SendFrame>
  );
}

function ResultRow({ wizard, document }: DocumentProps) {
  const t = useStrings().wizard.lot;
  const { accent } = usePalette();
  const { id, title, sentId, unanswered } = document;
  const { turn, isSending, failures } = wizard.sending;
  const refusal = useFileRefusal(document.file);
  const reason = useNotSentText()(failures[id]) ?? refusal;

  if (sentId) {
    return (
      <Row
        title={title}
        subtitle={t.sent}
        leading={<IconBadge icon="checkmark" tone="good" />}
        onPress={isSending ? undefined : () => router.push(`/documents/${sentId}`)}
      />
    );
  }
  if (turn === id) {
    const spinner = <ActivityIndicator aria-hidden color={accent} style={styles.spinner} />;
    return <Row title={title} subtitle={t.sending} leading={spinner} />;
  }

  const [subtitle, badge] = unanswered
    ? [t.notConfirmed, { icon: 'help', tone: 'caution' } as const]
    : reason
      ? [reason, { icon: 'alert', tone: 'bad' } as const]
      : [t.notSent, { icon: 'time-outline', tone: 'neutral' } as const];
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconBadge {...badge} />}
      trailing={
        !isSending &&
        !refusal &&
        Boolean(reason ?? unanswered) && (
          <Button
            compact
            variant="tinted"
            label={t.retry}
            spokenLabel={`${t.retry} ${title}`}
            onPress={() => wizard.send([id])}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: gap.lg, paddingVertical: gap.md },
  spinner: { width: 40, height: 40 }
});
