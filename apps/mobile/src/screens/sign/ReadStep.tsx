import type { DocumentDetail } from '@esign/domain';
import { useCallback, useState } from 'react';
import { Button, Screen } from '@/components';
import { useStrings } from '@/lang';
import { DocumentReader } from '../reader/DocumentReader';
import type { BookmarkStore } from '../reader/use-bookmark';

interface ReadStepProps {
  document: DocumentDetail;
  bookmark: BookmarkStore;
  onContinue: () => void;
}

export function ReadStep({ document, bookmark, onContinue }: ReadStepProps) {
  const t = useStrings().sign;
  // Nobody is asked to sign what they have not been shown.
  const [isShowing, setIsShowing] = useState(false);
  const onDrawn = useCallback(() => setIsShowing(true), []);
  return (
    <Screen
      title={t.readTitle}
      leading="close"
      scroll={false}
      footer={
        <Button label={t.proceed} needsConnection disabled={!isShowing} onPress={onContinue} />
      }
    >
      <DocumentReader {...{ document, bookmark, onDrawn }} />
    </Screen>
  );
}
