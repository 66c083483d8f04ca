import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { isReviewed, type Review } from './selection';

const ICONS: Record<Review, IconName> = {
  opened: 'checkmark-circle',
  compared: 'git-compare',
  halfCompared: 'eye-off-outline',
  unread: 'eye-off-outline'
};

/** Whether a document was opened or compared. `warns` is for the last chance to do either. */
export function ReviewMark({ review, warns }: { review: Review; warns?: boolean }) {
  const t = useStrings().bulk;
  const unread = warns ? 'caution' : 'muted';
  const tone = isReviewed(review) ? 'good' : unread;
  return (
    <View style={styles.mark}>
      <Icon name={ICONS[review]} tone={tone} size={14} />
      <Text variant="micro" tone={tone} style={styles.words}>
        {t.reviews[review]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: gap.xs, maxWidth: '100%' },
  words: { flexShrink: 1 }
});
