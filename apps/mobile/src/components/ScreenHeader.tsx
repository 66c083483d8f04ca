import { router, useNavigation, useRoute } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/lang';
import { gap, size } from '@/theme';
import { RoundButton } from './RoundButton';
import { defineStyles } from './styles';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  /**
   * `menu` is for the drawer's destinations. It turns into `back` when the screen was opened from
   * somewhere deeper than Home.
   */
  leading?: 'back' | 'close' | 'menu' | 'none';
  /** Replaces going back. */
  onBack?: () => void;
  /** Round or compact buttons at the right. */
  actions?: ReactNode;
}

/** Goes back, or Home when a link or a reload left nothing to go back to. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function LeadingButton({ leading, onBack = goBack }: ScreenHeaderProps) {
  const t = useStrings();
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = navigation.getState()?.routes.findIndex(route => route.key === key) ?? 0;

  if (leading === 'menu' && depth <= 1) {
    const openDrawer = () => navigation.dispatch({ type: 'OPEN_DRAWER' });
    return <RoundButton icon="menu" label={t.common.openMenu} onPress={openDrawer} />;
  }
  if (leading === 'close')
    return <RoundButton icon="close" label={t.common.shut} onPress={onBack} />;
  return <RoundButton icon="chevron-back" label={t.common.goBack} onPress={onBack} />;
}

export function ScreenHeader({ title, leading = 'back', onBack, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  // The left side grows to match the right, which keeps the title centred while it has room.
  const [actionsWidth, setActionsWidth] = useState<number>(size.target);
  return (
    <View style={styles.bar}>
      <View style={[styles.side, styles.yielding, { width: actionsWidth }]}>
        {leading !== 'none' && <LeadingButton leading={leading} onBack={onBack} />}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            centered
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.side} onLayout={event => setActionsWidth(event.nativeEvent.layout.width)}>
        {actions}
      </View>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  bar: {
    minHeight: size.target + gap.sm * 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.sm
  },
  side: { minWidth: size.target, flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  yielding: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1 }
}));
