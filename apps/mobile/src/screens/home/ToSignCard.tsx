import { router } from 'expo-router';
import { View } from 'react-native';
import { defineStyles, Icon, Row, Tappable, Text } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { corner, gap } from '@/theme';

export function ToSignCard({ count, onOpen }: { count: number; onOpen: () => void }) {
  const styles = useStyles();
  const t = useStrings();
  const figure = useFormat().number(count);
  return (
    <View style={styles.card}>
      <Tappable
        aria-label={`${t.home.counts.toSign} ${figure}`}
        onPress={onOpen}
        style={styles.count}
      >
        <View style={styles.words}>
          <Text variant="strong" tone="onSolid">
            {t.home.counts.toSign}
          </Text>
          <Text variant="display" tone="onSolid">
            {figure}
          </Text>
          <Text variant="caption" style={styles.quiet}>
            {t.home.yourTurn(count)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="onSolid" />
      </Tappable>
      {count > 1 && (
        <Row
          strong
          tone="onSolid"
          icon="layers-outline"
          title={t.home.bulkSign}
          trailing={<Icon name="arrow-forward" size={18} tone="onSolid" />}
          style={styles.shortcut}
          onPress={() => router.push('/bulk-sign')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  card: { borderRadius: corner.card, overflow: 'hidden', backgroundColor: palette.solid },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gap.lg,
    paddingVertical: gap.lg + 4
  },
  words: { flex: 1, gap: gap.xxs },
  quiet: { color: palette.onSolidMuted },
  shortcut: { backgroundColor: palette.solidDeep }
}));
