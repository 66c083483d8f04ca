import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { corner, gap, size } from '@/theme';
import { defineStyles } from './styles';
import { Text } from './Text';

/** Where a row's words begin, by what leads the row. */
const insets = {
  text: gap.lg,
  icon: gap.lg + size.glyph + gap.md,
  badge: gap.lg + 40 + gap.md
};
export type Inset = keyof typeof insets;

export function Hairline({ inset = 'text' }: { inset?: Inset }) {
  const styles = useStyles();
  return (
    <View style={styles.hairlineTrack}>
      <View style={[styles.hairline, { marginLeft: insets[inset] }]} />
    </View>
  );
}

interface CardProps {
  heading?: string;
  footnote?: string;
  /** Free content with padding and gaps, instead of rows parted by hairlines. */
  padded?: boolean;
  inset?: Inset;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ heading, footnote, padded, inset, style, children }: CardProps) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {heading ? (
        <Text role="heading" variant="label" tone="muted" style={styles.aside}>
          {heading}
        </Text>
      ) : null}
      <View style={[styles.card, padded && styles.padded, style]}>
        {padded
          ? children
          : Children.toArray(children).map((row, position) => (
              <Fragment key={isValidElement(row) ? row.key : position}>
                {position > 0 && <Hairline inset={inset} />}
                {row}
              </Fragment>
            ))}
      </View>
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.aside}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  group: { gap: gap.sm },
  aside: { paddingHorizontal: gap.lg },
  card: { backgroundColor: palette.card, borderRadius: corner.card, overflow: 'hidden' },
  padded: { padding: gap.lg, gap: gap.md },
  hairlineTrack: { backgroundColor: palette.card },
  hairline: { height: StyleSheet.hairlineWidth, backgroundColor: palette.hairline }
}));
