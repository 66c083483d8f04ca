import { StyleSheet, View } from 'react-native';
import { useDownloadProgress } from '@/api/document-files';
import { ProgressBar, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';

export function Downloading({ documentId }: { documentId: string }) {
  const { downloading } = useStrings().reader;
  return (
    <View style={styles.centre}>
      <Text aria-hidden variant="caption" tone="muted" centered>
        {downloading}
      </Text>
      <ProgressBar value={useDownloadProgress(documentId)} label={downloading} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignSelf: 'center', justifyContent: 'center', width: 220, gap: gap.md }
});
