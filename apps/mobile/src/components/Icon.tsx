import Ionicons from '@expo/vector-icons/Ionicons';
import { size as sizes } from '@/theme';
import { usePalette } from './styles';
import { inkColour, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
  color?: string;
}

/** Always decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = sizes.glyph, tone = 'muted', color }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? inkColour(palette, tone)} />;
}
