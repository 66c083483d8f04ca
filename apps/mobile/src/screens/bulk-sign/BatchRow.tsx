import { memo, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Button, defineStyles, Icon, Text, usePalette, type IconName } from '@/components';
import { useStrings } from '@/lang';
import { gap, size, type Tone } from '@/theme';
import { canRetry, hasFailed, type Batch, type ItemState } from './batch';
import type { BulkDocument } from './selection';
import { Spotlight } from './Spotlight';
import { useBatchItem, useBatchRunning } from './use-batch';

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
  batch: Batch;
  document: BulkDocument;
  needsConnection?: boolean;
  onRetry: (documentIds: string[]) => void;
  onHelp?: () => void;
}

export const BatchRow = memo(function BatchRow(props: BatchRowProps) {
  const { batch, document, onHelp } = props;
  const styles = useStyles();
  const t = useStrings().bulk;
  const item = useBatchItem(batch, document.id);
  const { tone } = LOOKS[item.step];
  const troubled = hasFailed(item) || canRetry(item);

  return (
    <View testID={`batch-row-${document.id}`} style={styles.row}>
      <View accessible style={styles.line}>
        <StepMark step={item.step} />
        <View style={styles.words}>
          <Text variant="strong">{document.title}</Text>
          <Text variant="label" tone={tone}>
            {t.steps[item.step]}
          </Text>
          {troubled && <Reason item={item} />}
        </View>
      </View>
      {troubled && (onHelp || canRetry(item)) && (
        <View style={styles.actions}>
          {canRetry(item) && <RetryButton {...props} />}
          {onHelp && (
            <Button
              compact
              variant="plain"
              icon="help-circle-outline"
              label={t.whatNow}
              onPress={onHelp}
            />
          )}
        </View>
      )}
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
  const ours = item.step === 'dropped' ? t.dropped : t.unconfirmed;
  return (
    <>
      <Text variant="caption" tone="muted">
        {item.step === 'refused' ? item.message : ours}
      </Text>
      {!canRetry(item) && <Text variant="label">{t.final}</Text>}
    </>
  );
}

function RetryButton({ batch, document, needsConnection, onRetry }: BatchRowProps) {
  const t = useStrings().bulk;
  return (
    <View style={useStyles().retry}>
      <Button
        compact
        variant="tinted"
        icon="refresh"
        label={t.retry}
        spokenLabel={t.retryOne(document.title)}
        disabled={useBatchRunning(batch)}
        needsConnection={needsConnection}
        onPress={() => onRetry([document.id])}
      />
      <Spotlight on={`retry:${document.id}`} />
    </View>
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
