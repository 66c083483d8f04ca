import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components';
import { signerColour } from '@/theme';

interface SignerDiscProps {
  position: number;
  /** Shows the signer's turn, which only a serial order has. */
  numbered: boolean;
  size?: number;
}

/** A signer's colour, which their box on the page shares. */
export function SignerDisc({ position, numbered, size = 32 }: SignerDiscProps) {
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: signerColour(position).ink
  };
  return (
    <View style={[styles.disc, disc]}>
      {numbered ? (
        <Text variant="label" tone="onSolid" allowFontScaling={false}>
          {position + 1}
        </Text>
      ) : (
        <Icon name="person" tone="onSolid" size={size / 2} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
