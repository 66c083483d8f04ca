import type { DocumentSummary } from '@esign/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { DocumentStatusPill } from './DocumentStatusPill';
import { useDeadline } from './use-deadline';

export const DocumentRow = memo(function DocumentRow({ document }: { document: DocumentSummary }) {
  const t = useStrings().documents;
  const { id, title, status, canSign, nextSigner, senderName } = document;
  const deadline = useDeadline(document);
  const whose = nextSigner ? t.nextSigner(nextSigner) : t.sentBy(senderName);

  return (
    <Row strong title={title} onPress={() => router.push(`/documents/${id}`)}>
      <Text variant={canSign ? 'label' : 'caption'} tone={canSign ? 'accent' : 'muted'}>
        {canSign ? t.yourTurn(senderName) : whose}
      </Text>
      <View style={styles.standing}>
        <DocumentStatusPill status={status} />
        <Text variant="caption" tone={deadline.isUrgent ? 'caution' : 'muted'}>
          {deadline.words}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    rowGap: gap.xs,
    paddingTop: gap.xs
  }
});
