import type { DocumentDetail } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card, defineStyles, Row, Tappable } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { PagePreview } from '../reader/PagePreview';

export function PreviewCard({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const styles = useStyles();
  const read = t.read(document.pageCount);
  return (
    <Card>
      <Tappable aria-label={read} onPress={() => router.push(`/documents/${document.id}/read`)}>
        <View style={styles.desk}>
          <PagePreview document={document} height={200} />
        </View>
        <Row strong icon="expand-outline" tone="accent" title={read} />
      </Tappable>
    </Card>
  );
}

const useStyles = defineStyles(palette => ({
  desk: { padding: gap.lg, backgroundColor: palette.fill, pointerEvents: 'none' }
}));
