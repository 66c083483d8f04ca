import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';

export function SignerActions({
  documentId,
  onReject
}: {
  documentId: string;
  onReject: () => void;
}) {
  const t = useStrings().detail;
  const isOnline = useOnline();
  return (
    <View style={styles.pair}>
      <Button
        variant="tinted"
        destructive
        label={t.reject}
        disabled={!isOnline}
        onPress={onReject}
        style={styles.lesser}
      />
      <Button
        icon="create-outline"
        label={t.sign}
        needsConnection
        onPress={() => router.push(`/documents/${documentId}/sign`)}
        style={styles.greater}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: gap.sm },
  lesser: { flexGrow: 1 },
  greater: { flexGrow: 4 }
});
