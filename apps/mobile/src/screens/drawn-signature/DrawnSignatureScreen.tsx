import { drawnSignatureSchema, type DrawnSignature } from '@esign/domain';
import { useEffect, useState } from 'react';
import { useDrawnSignature, useSaveDrawnSignature } from '@/api/drawn-signature';
import {
  Button,
  FailureNotice,
  goBack,
  LeaveGuard,
  PendingState,
  Screen,
  showToast,
  StepBack,
  Text
} from '@/components';
import { useStrings } from '@/lang';
import { Pad } from './Pad';

export function DrawnSignatureScreen() {
  const { title } = useStrings().account.drawn;
  const query = useDrawnSignature();
  if (query.data !== undefined) return <Pads saved={query.data} />;
  return (
    <Screen title={title}>
      <PendingState query={query} />
    </Screen>
  );
}

function Pads({ saved }: { saved: DrawnSignature | null }) {
  const { drawn: words, discardDrawing } = useStrings().account;
  const [start] = useState({ signature: saved?.signature ?? [], initials: saved?.initials ?? [] });
  const [signature, setSignature] = useState(start.signature);
  const [initials, setInitials] = useState(start.initials);
  const saving = useSaveDrawnSignature();
  const { data: drawn } = drawnSignatureSchema.safeParse({
    signature,
    initials: initials.length > 0 ? initials : null
  });
  const changed = signature !== start.signature || initials !== start.initials;

  // After the render that has lowered the guard.
  const news = saving.isSuccess && (saving.variables ? words.saved : words.erased);
  useEffect(() => {
    if (!news) return;
    showToast(news);
    goBack();
  }, [news]);

  return (
    <Screen
      title={words.title}
      footer={
        <>
          <FailureNotice error={saving.error} />
          <Button
            needsConnection
            label={words.save}
            disabled={!drawn || !changed}
            busy={saving.isPending}
            onPress={() => drawn && saving.mutate(drawn)}
          />
        </>
      }
    >
      <Text tone="muted">{words.intro}</Text>
      <Pad name="signature" drawing={signature} onChange={setSignature} />
      <Pad name="initials" drawing={initials} onChange={setInitials} />
      {saved && (
        <Button
          variant="plain"
          destructive
          label={words.erase}
          disabled={saving.isPending}
          onPress={() => saving.mutate(null)}
        />
      )}
      {/* A stroke from the left must not be taken for iOS's swipe back. */}
      <StepBack onBack={goBack} />
      <LeaveGuard active={changed && drawn !== undefined && !news} {...discardDrawing} />
    </Screen>
  );
}
