import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { lettering, type Lettering, type Palette, type Tone } from '@/theme';
import { usePalette } from './styles';

export type Ink = Tone | 'ink' | 'muted' | 'accent' | 'onSolid';

export function inkColour(palette: Palette, ink: Ink) {
  if (ink === 'muted') return palette.inkMuted;
  if (ink === 'ink' || ink === 'accent' || ink === 'onSolid') return palette[ink];
  return palette.tones[ink].ink;
}

interface TextProps extends NativeTextProps {
  variant?: Lettering;
  tone?: Ink;
  centered?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ variant = 'body', tone = 'ink', centered, style, ...rest }: TextProps) {
  const color = inkColour(usePalette(), tone);
  return (
    <NativeText
      style={[lettering[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
