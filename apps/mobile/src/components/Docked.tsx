import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { gap } from '@/theme';

interface DockedProps {
  /** The most of the window's height that it may take. */
  share?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Words that stay on screen by its buttons. In large text they scroll, rather than crowd those out. */
export function Docked({ share = 1 / 3, style, children }: DockedProps) {
  const maxHeight = useWindowDimensions().height * share;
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
