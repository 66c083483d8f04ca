import type { Signer } from '@esign/domain';
import { View } from 'react-native';
import { Avatar, Row, StatusPill } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { VerificationPill } from './Verification';

export function SignerRow({ signer, onPress }: { signer: Signer; onPress?: () => void }) {
  const t = useStrings().signers;
  return (
    <Row
      strong
      title={signer.fullName}
      subtitle={signer.email}
      leading={<Avatar name={signer.fullName} />}
      onPress={onPress}
    >
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs, paddingTop: gap.xs }}>
        <VerificationPill state={signer.verification} awaiting={signer.awaiting} />
        <StatusPill label={signer.isMember ? t.member : t.external} tone="neutral" />
      </View>
    </Row>
  );
}
