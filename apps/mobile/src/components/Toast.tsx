import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from '@/api/store';
import { corner, gap, size, type Tone } from '@/theme';
import { Notice } from './Notice';
import { isSecondTap } from './second-tap';
import { defineStyles } from './styles';

const SHOWN_MS = 5000;
const FOOTER_HEIGHT = size.target + 4 + gap.md;

const toast = createStore<{ message: string; tone: Tone } | null>(null);

/** Says briefly what has happened, over whichever screen comes next. Never for a failure. */
export const showToast = (message: string, tone: Tone = 'good') => toast.set({ message, tone });

export function ToastHost() {
  const styles = useStyles();
  const shown = useStore(toast);
  const bottom = Math.max(useSafeAreaInsets().bottom, gap.md) + FOOTER_HEIGHT;

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => toast.set(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  useEffect(() => () => toast.set(null), []);

  if (!shown) return null;
  return (
    <View style={[styles.stage, { bottom }]}>
      {/* A tap on it must not reach a control that it hides. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={event => isSecondTap(event) || toast.set(null)}
        style={styles.toast}
      >
        <Notice {...shown} />
      </Pressable>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  stage: {
    position: 'absolute',
    left: gap.lg,
    right: gap.lg,
    alignItems: 'center',
    pointerEvents: 'box-none'
  },
  toast: { width: '100%', maxWidth: 420, borderRadius: corner.card - 4, boxShadow: palette.lift }
}));
