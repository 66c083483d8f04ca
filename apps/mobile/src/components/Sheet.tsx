import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/lang';
import { corner, gap } from '@/theme';
import { keyboardScrollable } from './keyboard-scroll';
import { RoundButton } from './RoundButton';
import { isSecondTap } from './second-tap';
import { defineStyles } from './styles';
import { Text } from './Text';

const RISE = 240;

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Ignores taps outside the sheet, so that a slip loses no typed text. */
  guarded?: boolean;
  /** Stays in view under content that scrolls: the sheet's main action. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet. Its children mount afresh each time it opens. */
export function Sheet({ visible, ...props }: SheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, guarded, footer, children }: Omit<SheetProps, 'visible'>) {
  const styles = useStyles();
  const t = useStrings();
  const insets = useSafeAreaInsets();
  const aboveHomeBar = { paddingBottom: insets.bottom + gap.lg };
  const still = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(still ? 0 : RISE));
  const opacity = translateY.interpolate({ inputRange: [0, RISE], outputRange: [1, 0] });

  useEffect(() => {
    if (still) return;
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.spring(translateY, {
      toValue: 0,
      bounciness: 0,
      speed: 24,
      useNativeDriver
    });
    rise.start();
    return () => rise.stop();
  }, [still, translateY]);

  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, { opacity }]} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, { paddingTop: insets.top + gap.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={guarded}
          onPress={event => isSecondTap(event) || onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, { transform: [{ translateY }] }]}
        >
          <View style={styles.top}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <RoundButton
              variant="bare"
              tone="muted"
              icon="close"
              label={t.common.shut}
              onPress={onClose}
            />
          </View>
          <ScrollView
            {...keyboardScrollable}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, !footer && aboveHomeBar]}
          >
            {children}
          </ScrollView>
          {footer ? <View style={[styles.footer, aboveHomeBar]}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = defineStyles(palette => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    backgroundColor: palette.raised,
    boxShadow: `0 0 0 1px ${palette.hairline}`
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: gap.md,
    paddingBottom: gap.xs,
    paddingLeft: gap.lg + 4
  },
  title: { flex: 1 },
  content: { gap: gap.md, paddingHorizontal: gap.lg + 4, paddingTop: gap.xs },
  footer: { gap: gap.xs, paddingHorizontal: gap.lg + 4, paddingTop: gap.md }
}));
