import type { DocumentDetail } from '@esign/domain';
import { useState } from 'react';
import { Button, Screen } from '@/components';
import { useStrings } from '@/lang';
import { DocumentReader } from '../reader/DocumentReader';

export function ReadStep({
  document,
  onContinue
}: {
  document: DocumentDetail;
  onContinue: () => void;
}) {
  const t = useStrings().sign;
  // Nobody is asked to sign what they have not been shown.
  const [isShowing, setIsShowing] = useState(false);
  return (
    <Screen
      title={t.readTitle}
      leading="close"
      scroll={false}
      footer={
        <Button label={t.proceed} needsConnection disabled={!isShowing} onPress={onContinue} />
      }
    >
      <DocumentReader document={document} onReady={() => setIsShowing(true)} />
    </Screen>
  );
}
