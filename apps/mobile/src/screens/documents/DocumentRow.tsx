import type { DocumentSummary } from '@esign/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, StatusPill, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { DocumentStatusPill } from './DocumentStatusPill';
import { holdUpOf } from './hold-up';
import { useDeadline } from './use-deadline';

export const DocumentRow = memo(function DocumentRow({ document }: { document: DocumentSummary }) {
  const strings = useStrings();
  const t = strings.documents;
  const holdUp = holdUpOf(document, strings);
  const { id, title, status, canSign, nextSigner, senderName } = document;
  const deadline = useDeadline(document);
  const whose =
    nextSigner && nextSigner !== document.heldUp?.name
      ? t.nextSigner(nextSigner)
      : t.sentBy(senderName);

  return (
    <Row strong title={title} onPress={() => router.push(`/documents/${id}`)}>
      <Text variant={canSign ? 'label' : 'caption'} tone={canSign ? 'accent' : 'muted'}>
        {canSign ? t.yourTurn(senderName) : whose}
      </Text>
      {holdUp && (
        <View style={styles.holdUp}>
          <Icon name="warning" tone="caution" size={16} />
          <Text variant="caption" tone="caution" style={styles.words}>
            {holdUp}
          </Text>
        </View>
      )}
      <View style={styles.standing}>
        <DocumentStatusPill status={status} />
        {document.confidential && (
          <StatusPill tone="neutral" icon="lock-closed" label={t.confidential} />
        )}
        <Text variant="caption" tone={deadline.isUrgent ? 'caution' : 'muted'}>
          {deadline.words}
        </Text>
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  holdUp: { flexDirection: 'row', gap: gap.xs },
  words: { flex: 1 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.sm,
    rowGap: gap.xs,
    paddingTop: gap.xs
  }
});
