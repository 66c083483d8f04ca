import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { gap } from '@/theme';

/** Words that stay on screen beside its buttons. In large text they scroll, rather than crowd those out. */
export function Docked({ style, children }: { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  const maxHeight = useWindowDimensions().height / 4;
  return (
    <ScrollView
      persistentScrollbar
      alwaysBounceVertical={false}
      style={[{ flexGrow: 0, maxHeight }, style]}
      contentContainerStyle={{ gap: gap.sm }}
    >
      {children}
    </ScrollView>
  );
}
