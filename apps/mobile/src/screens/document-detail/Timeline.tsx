import type { DocumentDetail, EventType } from '@esign/domain';
import { View } from 'react-native';
import { Card, defineStyles, IconBadge, Text, type IconName } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { gap, type Tone } from '@/theme';

const LOOKS: Record<EventType, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane', tone: 'info' },
  viewed: { icon: 'eye', tone: 'neutral' },
  signed: { icon: 'checkmark', tone: 'good' },
  rejected: { icon: 'close', tone: 'bad' },
  stamped: { icon: 'ribbon', tone: 'good' },
  expired: { icon: 'alarm', tone: 'caution' },
  cancelled: { icon: 'ban', tone: 'neutral' }
};

/** Everything that has happened to the document, oldest first. */
export function Timeline({
  document: { events, signatures, rejectReason }
}: {
  document: DocumentDetail;
}) {
  const t = useStrings().detail;
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card padded>
      <View role="list">
        {events.map(({ type, actorName, at }, position) => {
          const isLast = position === events.length - 1;
          const isHidden =
            type === 'signed' &&
            signatures.some(
              ({ hidden, fullName, signedAt }) =>
                hidden && fullName === actorName && signedAt === at
            );
          return (
            <View key={position} accessible role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <IconBadge size={32} {...LOOKS[type]} />
                {!isLast && <View style={styles.thread} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <Text variant="strong">{t.events[type](actorName ?? '')}</Text>
                {type === 'rejected' && rejectReason ? <Text>{`“${rejectReason}”`}</Text> : null}
                <Text variant="caption" tone="muted">
                  {isHidden ? `${format.dateTime(at)} · ${t.hidden}` : format.dateTime(at)}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = defineStyles(palette => ({
  event: { flexDirection: 'row', gap: gap.md },
  rail: { alignItems: 'center' },
  thread: {
    flex: 1,
    width: 2,
    marginVertical: gap.xs,
    borderRadius: 1,
    backgroundColor: palette.hairline
  },
  words: { flex: 1, gap: gap.xxs },
  spaced: { paddingBottom: gap.lg }
}));
