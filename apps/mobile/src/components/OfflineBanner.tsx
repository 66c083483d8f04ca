import { View } from 'react-native';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import { Icon } from './Icon';
import { defineStyles } from './styles';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const t = useStrings();
  if (useOnline()) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" tone="caution" size={20} />
      <View style={styles.words}>
        <Text variant="label" tone="caution" maxFontSizeMultiplier={1.5}>
          {t.common.needsConnection}
        </Text>
        <Text variant="caption" tone="caution" maxFontSizeMultiplier={1.5}>
          {t.common.reconnecting}
        </Text>
      </View>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    marginHorizontal: gap.lg,
    marginBottom: gap.sm,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm,
    borderRadius: corner.control,
    backgroundColor: palette.tones.caution.wash
  },
  words: { flex: 1 }
}));
