import type { DocumentDetail } from '@esign/domain';
import { StyleSheet, View } from 'react-native';
import { useDocumentFile } from '@/api/document-files';
import { Icon, Text } from '@/components';
import { useFailureText, useStrings } from '@/lang';
import { gap } from '@/theme';
import { DocumentPage } from './DocumentPage';
import { Downloading } from './Downloading';
import { fitInside } from './page-fit';
import { useRoom } from './use-room';

interface PagePreviewProps {
  document: DocumentDetail;
  page?: number;
  height?: number;
}

/** One page, for a card. It holds no button, so that the whole card can be one. */
export function PagePreview({ document, page = 1, height = 260 }: PagePreviewProps) {
  const t = useStrings();
  const explain = useFailureText();
  const { data: file, error, isPaused } = useDocumentFile(document);
  const { room, onLayout } = useRoom();
  const size = document.pages[page - 1];

  return (
    <View onLayout={onLayout} style={[styles.stage, { height }]}>
      {file && size ? (
        <DocumentPage
          document={document}
          file={file}
          page={page}
          size={size}
          frame={fitInside(size, { width: room.width, height })}
        />
      ) : error || isPaused ? (
        <>
          <Icon name={isPaused ? 'cloud-offline-outline' : 'alert-circle-outline'} size={32} />
          <Text variant="caption" tone="muted" centered>
            {isPaused ? t.common.notSavedTitle : explain(error)}
          </Text>
        </>
      ) : (
        <Downloading documentId={document.id} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: gap.sm }
});
