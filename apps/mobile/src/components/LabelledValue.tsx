import type { ReactNode } from 'react';
import { View } from 'react-native';
import { gap } from '@/theme';
import { Text } from './Text';

interface LabelledValueProps {
  label: string;
  value?: string;
  children?: ReactNode;
}

/** A small grey label over a bold value. */
export function LabelledValue({ label, value, children }: LabelledValueProps) {
  return (
    <View style={{ gap: gap.xxs }}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="strong" selectable>
          {value}
        </Text>
      )}
      {children}
    </View>
  );
}
