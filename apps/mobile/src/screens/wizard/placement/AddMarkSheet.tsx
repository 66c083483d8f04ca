import { LIMITS } from '@esign/domain';
import { useStampQuota } from '@/api/stamp-quota';
import { Card, IconBadge, Row, Sheet } from '@/components';
import { useStrings } from '@/lang';
import type { DraftDocument } from '../drafts/draft';
import type { SeatedPerson } from '../signer-edits';
import { SignerDisc } from '../SignerDisc';

interface AddMarkSheetProps {
  document: DraftDocument;
  signers: readonly SeatedPerson[];
  page: number;
  onStamp: () => void;
  onBox: (signerId: string) => void;
  onClose: () => void;
}

export function AddMarkSheet({
  document,
  signers,
  page,
  onStamp,
  onBox,
  onClose
}: AddMarkSheetProps) {
  const { placement: t, review } = useStrings().wizard;
  const remaining = useStampQuota().data?.remaining;
  const boxesOf = (id: string) =>
    document.moreBoxes.filter(({ signerId }) => signerId === id).length;

  return (
    <Sheet visible title={t.addField} onClose={onClose}>
      <Card>
        <Row
          strong
          title={t.addStamp}
          subtitle={remaining === undefined ? undefined : review.stampsLeft(remaining)}
          leading={<IconBadge icon="ribbon-outline" tone="caution" />}
          trailing={null}
          disabled={document.stamps.length >= LIMITS.stamps}
          onPress={onStamp}
        />
      </Card>
      {signers.some(({ hidden }) => !hidden) && (
        <Card heading={t.anotherBoxOn(page)} footnote={t.anotherBoxHint} inset="badge">
          {signers.map(
            ({ id, fullName, hidden }, position) =>
              !hidden && (
                <Row
                  key={id}
                  title={fullName}
                  aria-label={t.anotherBoxFor(fullName)}
                  leading={<SignerDisc position={position} numbered={false} size={40} />}
                  trailing={null}
                  disabled={boxesOf(id) >= LIMITS.moreBoxes}
                  onPress={() => onBox(id)}
                />
              )
          )}
        </Card>
      )}
    </Sheet>
  );
}
