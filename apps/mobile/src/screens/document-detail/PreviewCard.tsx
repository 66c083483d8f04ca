import type { DocumentDetail } from '@esign/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Card, defineStyles, Row, Tappable } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { DocumentPage } from '../reader/DocumentPage';
import { fitInside } from '../reader/page-fit';

const ROOM = { width: 250, height: 200 };

export function PreviewCard({ document }: { document: DocumentDetail }) {
  const t = useStrings().detail;
  const styles = useStyles();
  const read = t.read(document.pageCount);
  const [size] = document.pages;
  return (
    <Card>
      <Tappable aria-label={read} onPress={() => router.push(`/documents/${document.id}/read`)}>
        <View style={styles.desk}>
          {size && (
            <DocumentPage
              thumbnail
              document={document}
              page={1}
              size={size}
              frame={fitInside(size, ROOM)}
            />
          )}
        </View>
        <Row strong icon="expand-outline" tone="accent" title={read} />
      </Tappable>
    </Card>
  );
}

const useStyles = defineStyles(palette => ({
  desk: {
    alignItems: 'center',
    padding: gap.lg,
    backgroundColor: palette.fill,
    pointerEvents: 'none'
  }
}));
