import type { DocumentDetail, DocumentEvent, EventType } from '@esign/domain';
import { View } from 'react-native';
import { Card, defineStyles, IconBadge, Text, type IconName } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { gap, type Tone } from '@/theme';
import { useLastDay } from '../documents/use-deadline';

const LOOKS: Record<EventType, { icon: IconName; tone: Tone }> = {
  sent: { icon: 'paper-plane', tone: 'info' },
  viewed: { icon: 'eye', tone: 'neutral' },
  signed: { icon: 'checkmark', tone: 'good' },
  rejected: { icon: 'close', tone: 'bad' },
  stamped: { icon: 'ribbon', tone: 'good' },
  expired: { icon: 'alarm', tone: 'caution' },
  cancelled: { icon: 'ban', tone: 'neutral' },
  reminded: { icon: 'notifications', tone: 'info' },
  extended: { icon: 'calendar', tone: 'info' },
  replaced: { icon: 'swap-horizontal', tone: 'info' },
  copy_corrected: { icon: 'pencil', tone: 'info' },
  copy_resent: { icon: 'mail', tone: 'info' }
};

/** Everything that has happened to the document, oldest first. */
export function Timeline({
  document: { events, signatures, rejectReason }
}: {
  document: DocumentDetail;
}) {
  const t = useStrings().detail;
  const format = useFormat();
  const lastDay = useLastDay();
  const styles = useStyles();

  function particularsOf({ type, from, to }: DocumentEvent) {
    if (type === 'rejected') return rejectReason && `“${rejectReason}”`;
    if (!from || !to) return to;
    return type === 'extended' ? t.fromTo(lastDay(from), lastDay(to)) : t.fromTo(from, to);
  }

  return (
    <Card padded>
      <View role="list">
        {events.map((event, position) => {
          const { type, actorName, at, method, inBatch } = event;
          const particulars = particularsOf(event);
          const isLast = position === events.length - 1;
          const isHidden =
            type === 'signed' &&
            signatures.some(
              ({ hidden, fullName, signedAt }) =>
                hidden && fullName === actorName && signedAt === at
            );
          const notes = [
            format.dateTime(at),
            method && t.methods[method],
            inBatch && t.inBatch,
            isHidden && t.hidden
          ];
          return (
            <View key={position} accessible role="listitem" style={styles.event}>
              <View style={styles.rail}>
                <IconBadge size={32} {...LOOKS[type]} />
                {!isLast && <View style={styles.thread} />}
              </View>
              <View style={[styles.words, !isLast && styles.spaced]}>
                <Text variant="strong">{t.events[type](actorName ?? '')}</Text>
                {particulars ? <Text>{particulars}</Text> : null}
                <Text variant="caption" tone="muted">
                  {notes.filter(Boolean).join(' · ')}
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
