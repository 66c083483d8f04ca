import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePreferences } from '@/contexts/PreferencesContext';
import { BlurView, GlassView, isLiquidGlassAvailable } from '@/device/glass';
import { defineStyles } from './styles';

/** A surface that floats over content: Liquid Glass where iOS has it, frosted elsewhere. */
export function Glass({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const { scheme } = usePreferences();
  const styles = useStyles();
  if (isLiquidGlassAvailable()) {
    return (
      <GlassView colorScheme={scheme} style={style}>
        {children}
      </GlassView>
    );
  }
  return (
    <View style={[styles.frosted, style]}>
      <BlurView intensity={40} tint={scheme} style={styles.layer} />
      <View style={[styles.layer, styles.tint]} />
      {children}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  frosted: { overflow: 'hidden', boxShadow: palette.lift },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  tint: { backgroundColor: palette.frost }
}));
