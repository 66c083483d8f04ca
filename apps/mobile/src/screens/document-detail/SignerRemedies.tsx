import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import type { Signature } from './mending/mend';

/** What a sender can do about a signer who is held up. */
export function SignerRemedies({
  signature: { problem, signerId, fullName },
  onReplace
}: {
  signature: Signature;
  onReplace: () => void;
}) {
  const { detail: t, menu } = useStrings();
  const managesMembers = useCan('manageMembers');
  if (!problem) return null;
  return (
    <>
      <Text variant="caption" tone="muted">
        {t.remedies[problem]}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          variant="tinted"
          label={t.replace.action}
          spokenLabel={t.replace.title(fullName)}
          onPress={onReplace}
        />
        {(problem === 'identity_pending' || problem === 'identity_rejected') && (
          <Button
            compact
            variant="tinted"
            label={t.seeIdentity}
            onPress={() => router.push(`/signers/${signerId}`)}
          />
        )}
        {problem === 'role_cannot_sign' && managesMembers && (
          <Button
            compact
            variant="tinted"
            label={menu.members}
            onPress={() => router.push('/members')}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm, paddingTop: gap.xs }
});
