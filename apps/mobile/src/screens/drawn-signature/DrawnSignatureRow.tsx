import { PADS } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useDrawnSignature } from '@/api/drawn-signature';
import { Icon, Row } from '@/components';
import { useStrings } from '@/lang';
import { corner, paper } from '@/theme';
import { Ink } from './Ink';

/** Shows the user's drawn signature in small, and leads to the pads. */
export function DrawnSignatureRow() {
  const words = useStrings().account;
  const { data: drawn } = useDrawnSignature();
  const { width, height, pen } = PADS.signature;
  return (
    <Row
      icon="pencil-outline"
      title={words.drawn.title}
      subtitle={drawn === null ? words.notDrawn : undefined}
      onPress={() => router.push('/signature')}
      trailing={
        <>
          {drawn && (
            <View aria-hidden style={{ backgroundColor: paper.sheet, borderRadius: corner.small }}>
              <Svg width={72} height={36} viewBox={`0 0 ${width} ${height}`}>
                <Ink drawing={drawn.signature} pen={pen * 2} />
              </Svg>
            </View>
          )}
          <Icon name="chevron-forward" size={18} />
        </>
      }
    />
  );
}
