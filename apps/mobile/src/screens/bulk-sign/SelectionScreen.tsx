import { LIMITS, type Proof } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button, EmptyState, FailureNotice, Notice, PagedList, Screen, Sheet } from '@/components';
import { useStrings } from '@/lang';
import { useProofPrompt } from '@/screens/authentication/use-proof-prompt';
import { BatchConfirmation } from './BatchConfirmation';
import { DocumentPreview } from './DocumentPreview';
import { HelpButton } from './HelpButton';
import type { BulkDocument } from './selection';
import { SelectionBar } from './SelectionBar';
import { SelectionRow } from './SelectionRow';
import { useSelection } from './use-selection';

interface SelectionScreenProps {
  onAuthenticated: (documents: readonly BulkDocument[], proof: Proof) => void;
}

export function SelectionScreen({ onAuthenticated }: SelectionScreenProps) {
  const t = useStrings().bulk;
  const { list, selection, chosen, complete, leavesSome, toggle, selectAll, clear } =
    useSelection();
  const [previewed, setPreviewed] = useState<BulkDocument | null>(null);
  const [confirming, setConfirming] = useState(false);
  const { requestProof, biometricMethod, proofSheet } = useProofPrompt();

  const authenticate = useMutation({
    mutationFn: ({ byCode }: { byCode: boolean }) =>
      requestProof(
        chosen.map(({ id }) => id),
        { byCode }
      )
  });

  function confirm(how: { byCode: boolean }) {
    setConfirming(false);
    // Given here, `onSuccess` is not called for a user who has left the screen meanwhile.
    authenticate.mutate(how, { onSuccess: proof => proof && onAuthenticated(chosen, proof) });
  }

  const renderRow = useCallback(
    (document: BulkDocument) => {
      const selected = selection.has(document.id);
      // A row that cannot be ticked can still be read.
      const onToggle = document.canSign || selected ? toggle : setPreviewed;
      return <SelectionRow {...{ document, selected, onToggle }} onPreview={setPreviewed} />;
    },
    [selection, toggle]
  );

  const rows = list.items ?? [];
  const count = selection.size;
  const anyRows = rows.length > 0;
  const bar = anyRows && (
    <>
      <SelectionBar {...{ count, complete }} onSelectAll={selectAll} onClear={clear} />
      {count === LIMITS.bulkDocuments && leavesSome && <Notice message={t.full(count)} />}
    </>
  );
  // In large text the bar scrolls away with the rows, or it would leave them no room.
  const barStays = useWindowDimensions().fontScale <= 1.3;
  return (
    <Screen
      title={t.title}
      scroll={false}
      actions={<HelpButton />}
      toolbar={barStays && bar}
      footer={
        anyRows && (
          <>
            <FailureNotice error={authenticate.error} />
            <Button
              needsConnection
              label={count > 0 ? t.sign(count) : t.selectFirst}
              disabled={count === 0}
              busy={authenticate.isPending}
              onPress={() => setConfirming(true)}
            />
          </>
        )
      }
    >
      <PagedList
        inset="icon"
        list={list}
        header={!barStays && bar}
        renderRow={renderRow}
        empty={
          <EmptyState icon="checkmark-done" tone="good" title={t.emptyTitle} message={t.empty} />
        }
      />
      {previewed && (
        <DocumentPreview
          document={previewed}
          documents={rows}
          selected={selection.has(previewed.id)}
          onToggle={toggle}
          onPreview={setPreviewed}
        />
      )}
      <Sheet
        visible={confirming}
        title={t.confirmTitle(count)}
        onClose={() => setConfirming(false)}
      >
        <BatchConfirmation
          needsConnection
          count={count}
          offersCode={biometricMethod !== null}
          onConfirm={confirm}
        />
      </Sheet>
      {proofSheet}
    </Screen>
  );
}
