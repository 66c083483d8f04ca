import { memo, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Button, defineStyles, Icon, Text, usePalette, type IconName } from '@/components';
import { useStrings } from '@/lang';
import { gap, size, type Tone } from '@/theme';
import { canRetry, remedyFor, type ItemState } from './item-state';
import { RemedyNotice } from './RemedyNotice';
import type { BulkDocument } from './selection';
import { Spotlight } from './Spotlight';

const MARK = 24;

/** A step without an icon is under way, and spins. */
const LOOKS: Record<ItemState['step'], { tone: Tone; icon?: IconName }> = {
  queued: { tone: 'neutral', icon: 'ellipse-outline' },
  signing: { tone: 'info' },
  checking: { tone: 'info' },
  signed: { tone: 'good', icon: 'checkmark-circle' },
  refused: { tone: 'bad', icon: 'close-circle' },
  dropped: { tone: 'bad', icon: 'cloud-offline' },
  unconfirmed: { tone: 'caution', icon: 'help-circle' }
};

interface BatchRowProps {
  document: Pick<BulkDocument, 'id' | 'title' | 'senderName'>;
  item: ItemState;
  /** The batch is running, so nothing else can begin. */
  held: boolean;
  /** In the tutorial, which needs no connection and leads to no other screen. */
  practice?: boolean;
  onRetry: (documentIds: string[]) => void;
}

export const BatchRow = memo(function BatchRow(props: BatchRowProps) {
  const { document, item, held, practice, onRetry } = props;
  const styles = useStyles();
  const t = useStrings().bulk;
  const [isAsking, setIsAsking] = useState(false);
  const remedy = remedyFor(item);

  return (
    <View testID={`batch-row-${document.id}`} style={styles.row}>
      <View accessible style={styles.line}>
        <StepMark step={item.step} />
        <View style={styles.words}>
          <Text variant="strong">{document.title}</Text>
          <Text variant="label" tone={LOOKS[item.step].tone}>
            {t.steps[item.step]}
          </Text>
          <Reason item={item} />
          {remedy && !canRetry(item) && <Text variant="label">{t.final}</Text>}
        </View>
      </View>
      {remedy && (canRetry(item) || !practice) && (
        <View style={styles.actions}>
          {canRetry(item) && (
            <View style={styles.retry}>
              <Button
                compact
                variant="tinted"
                icon="refresh"
                label={t.retry}
                spokenLabel={t.retryOne(document.title)}
                disabled={held}
                needsConnection={!practice}
                onPress={() => onRetry([document.id])}
              />
              <Spotlight on={`retry:${document.id}`} />
            </View>
          )}
          {!practice && (
            <Button
              compact
              variant="plain"
              icon={isAsking ? 'chevron-up' : 'help-circle-outline'}
              label={t.whatNow}
              onPress={() => setIsAsking(!isAsking)}
            />
          )}
        </View>
      )}
      {remedy && isAsking && <RemedyNotice {...{ remedy, document, held }} />}
    </View>
  );
});

function StepMark({ step }: { step: ItemState['step'] }) {
  const { tone, icon } = LOOKS[step];
  const { accent } = usePalette();
  const scale = useSharedValue(icon ? 1 : 0.3);
  useEffect(() => {
    scale.set(icon ? withSpring(1, { mass: 1, stiffness: 320, damping: 14 }) : 0.3);
  }, [icon, scale]);
  const popping = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <View aria-hidden style={useStyles().mark}>
      {!icon && <ActivityIndicator color={accent} />}
      <Animated.View style={popping}>
        {icon && <Icon name={icon} tone={tone} size={MARK} />}
      </Animated.View>
    </View>
  );
}

function Reason({ item }: { item: ItemState }) {
  const t = useStrings().bulk;
  if (item.step !== 'refused' && item.step !== 'dropped' && item.step !== 'unconfirmed')
    return null;
  return (
    <Text variant="caption" tone="muted">
      {item.step === 'refused' ? item.message : t[item.step]}
    </Text>
  );
}

const useStyles = defineStyles(() => ({
  row: {
    minHeight: size.row,
    gap: gap.sm - 2,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm + 2
  },
  line: { flexDirection: 'row', gap: gap.md },
  mark: { width: MARK, height: MARK + gap.lg, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1, gap: gap.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gap.xs,
    paddingLeft: MARK,
    paddingVertical: gap.xs
  },
  retry: { marginLeft: gap.md, maxWidth: '100%' }
}));
