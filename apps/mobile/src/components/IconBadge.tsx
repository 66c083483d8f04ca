import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { usePalette } from './styles';
import { Text } from './Text';

interface DiscProps {
  tone?: Tone;
  size?: number;
}

function useDisc(tone: Tone, size: number) {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: usePalette().tones[tone].wash
  } as const;
}

/** An icon on a tinted disc. */
export function IconBadge({ icon, tone = 'info', size = 40 }: DiscProps & { icon: IconName }) {
  return (
    <View aria-hidden style={useDisc(tone, size)}>
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

/** A person's or company's initials on a tinted disc. */
export function Avatar({ name, tone = 'info', size = 40 }: DiscProps & { name: string }) {
  // Most Indonesian company names open with their legal form, which tells none of them apart.
  const words = name
    .trim()
    .replace(/^(PT|CV|UD)\.?\s+/, '')
    .split(/\s+/, 2);
  return (
    <View aria-hidden style={useDisc(tone, size)}>
      <Text variant={size > 44 ? 'heading' : 'label'} tone={tone} allowFontScaling={false}>
        {words
          .map(word => [...word][0])
          .join('')
          .toUpperCase()}
      </Text>
    </View>
  );
}
