import { StyleSheet, View } from 'react-native';
import { Icon, Text, type IconName } from '@/components';
import { paper } from '@/theme';
import { clamp } from './page-fit';

interface MarkFaceProps {
  ink: string;
  wash: string;
  icon?: IconName;
  name?: string;
  note?: string;
  dashed?: boolean;
  /** The size on screen, which decides how much of the wording fits. */
  width: number;
  height: number;
}

/** What a signature box, a stamp or the QR code looks like on a page. It fills its parent. */
export function MarkFace({ ink, wash, icon, name, note, dashed, width, height }: MarkFaceProps) {
  const fontSize = clamp(Math.min(height / 3, width / 8), 6, 16);
  const line = (scale: number) => ({
    color: ink,
    fontSize: fontSize * scale,
    lineHeight: fontSize * 1.25
  });
  const fitsWords = height >= 12 && width >= 36;
  const borders = { borderColor: ink, borderStyle: dashed ? 'dashed' : 'solid' } as const;

  return (
    <View aria-hidden style={[styles.face, borders, { backgroundColor: wash }]}>
      {icon && (
        <Icon
          name={icon}
          color={ink}
          size={Math.min(width, height) * (name && fitsWords ? 0.45 : 0.65)}
        />
      )}
      {name && fitsWords ? (
        <Text
          variant="micro"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.words, line(1)]}
        >
          {name}
        </Text>
      ) : null}
      {note && fitsWords && height >= 22 ? (
        <Text
          variant="caption"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.words, line(0.85)]}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: 3,
    pointerEvents: 'none'
  },
  // The words have their own ground, so that they read over the page's text.
  words: { maxWidth: '100%', paddingHorizontal: 2, borderRadius: 2, backgroundColor: paper.veil }
});
