import type { DocumentDetail } from '@esign/domain';
import { ActivityIndicator } from 'react-native';
import { refusalOf } from '@/api';
import { Button, EmptyState, goBack, Screen, usePalette } from '@/components';
import { useStrings } from '@/lang';
import { standingOf } from '../document-detail/standing';

/** Between a lost answer and the server's word. Neither success nor failure is claimed. */
export function FindingOut() {
  const t = useStrings();
  const { accent } = usePalette();
  return (
    <Screen leading="close">
      <EmptyState
        icon="sync"
        tone="caution"
        title={t.sign.findingOutTitle}
        message={t.sign.findingOut}
      >
        <ActivityIndicator aria-label={t.common.loading} color={accent} />
      </EmptyState>
    </Screen>
  );
}

/** For a document that this user cannot sign: the server's reason, or else where it stands. */
export function NotSigned({ document, refusal }: { document: DocumentDetail; refusal: unknown }) {
  const t = useStrings();
  return (
    <Screen leading="close" footer={<Button label={t.sign.backToDocument} onPress={goBack} />}>
      <EmptyState
        icon="close-sharp"
        tone="bad"
        title={t.sign.refusedTitle}
        message={refusalOf(refusal)?.message ?? standingOf(document, t)}
      />
    </Screen>
  );
}
