import { Notice } from '@/components';
import { useStrings } from '@/lang';
import { isLot, unsentOf, type Draft } from '../drafts/draft';
import { commonSignersOf, signersOf } from '../signer-edits';

const NAMES_SHOWN = 3;

export function SignerWarnings({ draft }: { draft: Draft }) {
  const { signers: t, lot } = useStrings().wizard;
  const everyone = unsentOf(draft).flatMap(each => signersOf(each, draft));
  const pending = new Map(
    everyone
      .filter(({ verification }) => verification === 'pending')
      .map(({ id, fullName }) => [id, fullName])
  );
  const namedOnce = commonSignersOf(draft).filter(
    ({ id }) =>
      isLot(draft) && draft.documents.filter(({ file }) => file.named?.includes(id)).length === 1
  );

  return (
    <>
      {namedOnce.map(({ id, fullName }) => (
        <Notice key={id} tone="caution" message={lot.namedOnce(fullName, draft.documents.length)} />
      ))}
      {pending.size > 0 && (
        <Notice
          tone="caution"
          message={t.pendingWarning(
            pending.size > NAMES_SHOWN ? t.count(pending.size) : [...pending.values()].join(', ')
          )}
        />
      )}
    </>
  );
}
