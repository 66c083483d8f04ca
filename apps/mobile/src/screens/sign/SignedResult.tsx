import type { DocumentDetail } from '@esign/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useDocumentCounts } from '@/api/documents';
import { Button, Card, goBack, Hero, LabelledValue, Screen } from '@/components';
import { useFormat, useStrings } from '@/lang';
import { standingOf } from '../document-detail/standing';
import { DocumentStatusPill } from '../documents/DocumentStatusPill';

function showWhatIsLeft() {
  router.dismissAll();
  router.push('/documents?status=to_sign');
}

export function SignedResult({ document }: { document: DocumentDetail }) {
  const t = useStrings();
  const format = useFormat();
  const { data: counts, isFetchedAfterMount } = useDocumentCounts();
  const moreToSign = isFetchedAfterMount ? (counts?.toSign ?? 0) : 0;
  const mine = document.signatures.find(({ isMine }) => isMine);
  const title = t.sign.signedTitle;

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <Screen
      leading="close"
      footer={
        <>
          {moreToSign > 0 && (
            <Button
              variant="tinted"
              label={t.sign.nextToSign(moreToSign)}
              onPress={showWhatIsLeft}
            />
          )}
          <Button label={t.common.done} onPress={goBack} />
        </>
      }
    >
      <Hero icon="checkmark-sharp" tone="good" title={title} message={standingOf(document, t)}>
        <DocumentStatusPill large status={document.status} />
      </Hero>
      <Card padded>
        <LabelledValue label={t.sign.document} value={document.title} />
        <LabelledValue label={t.sign.signedBy} value={mine?.fullName} />
        {mine?.signedAt ? (
          <LabelledValue label={t.sign.signedAt} value={format.dateTime(mine.signedAt)} />
        ) : null}
      </Card>
    </Screen>
  );
}
