import type { DocumentDetail, Signer } from '@esign/domain';
import { useState } from 'react';
import { useReplaceSigner } from '@/api/documents';
import { refusalOf } from '@/api/failure';
import { useSigners } from '@/api/signers';
import {
  Avatar,
  Button,
  Card,
  FailureNotice,
  IconBadge,
  Notice,
  PendingState,
  Row,
  SearchBox,
  Sheet,
  Text,
  useSearchTerm
} from '@/components';
import { useStrings } from '@/lang';
import { InviteOneForm } from '../../signers/InviteOneForm';
import { VerificationPill } from '../../signers/Verification';
import type { MendDialogProps, Signature } from './mend';

/** One sheet for all three steps, since iOS may not show a sheet that opens as another closes. */
export function ReplaceSheet({
  document,
  signature,
  onClose
}: MendDialogProps & { signature: Signature }) {
  const t = useStrings().detail.replace;
  const replace = useReplaceSigner(document.id, signature.signerId);
  const [isInviting, setInviting] = useState(false);
  const [chosen, setChosen] = useState<Signer>();
  const unfit = refusalOf(replace.error)?.fields?.signerId;

  function chooseAgain() {
    replace.reset();
    setInviting(false);
    setChosen(undefined);
  }

  return (
    <Sheet
      visible
      guarded={isInviting}
      title={t.title(signature.fullName)}
      onClose={() => onClose()}
    >
      {chosen ? (
        <>
          <Card>
            <SignerRow signer={chosen} />
          </Card>
          <Text tone="muted">{t.message(signature.fullName, chosen.fullName)}</Text>
          {unfit ? <Notice tone="bad" message={unfit} /> : <FailureNotice error={replace.error} />}
          <Button
            label={t.confirm}
            needsConnection
            busy={replace.isPending}
            onPress={() =>
              replace.mutate(chosen.id, {
                onSuccess: () => onClose(t.done(signature.fullName, chosen.fullName))
              })
            }
          />
        </>
      ) : isInviting ? (
        <InviteOneForm onInvited={signer => setChosen(signer)} />
      ) : (
        <Candidates document={document} onChoose={setChosen} onInvite={() => setInviting(true)} />
      )}
      {(chosen || isInviting) && (
        <Button
          variant="plain"
          label={t.chooseAgain}
          disabled={replace.isPending}
          onPress={chooseAgain}
        />
      )}
    </Sheet>
  );
}

interface CandidatesProps {
  document: DocumentDetail;
  onChoose: (signer: Signer) => void;
  onInvite: () => void;
}

function Candidates({ document, onChoose, onInvite }: CandidatesProps) {
  const t = useStrings().detail.replace;
  const [typed, setTyped] = useState('');
  const list = useSigners(useSearchTerm(typed));
  const fit = list.items?.filter(
    ({ id, verification, roleCanSign }) =>
      roleCanSign &&
      verification !== 'rejected' &&
      !document.signatures.some(({ signerId }) => signerId === id)
  );
  return (
    <>
      <SearchBox label={t.search} value={typed} onChange={setTyped} />
      <Card
        inset="badge"
        footnote={list.hasMore ? t.searchForMore : fit?.length === 0 ? t.nobody : undefined}
      >
        <Row
          strong
          tone="accent"
          leading={<IconBadge icon="person-add" />}
          title={t.invite}
          onPress={onInvite}
        />
        {fit?.map(signer => (
          <SignerRow key={signer.id} signer={signer} onPress={() => onChoose(signer)} />
        ))}
      </Card>
      {!fit && <PendingState query={list} />}
    </>
  );
}

function SignerRow({ signer, onPress }: { signer: Signer; onPress?: () => void }) {
  const { fullName, email, verification, awaiting } = signer;
  return (
    <Row
      strong
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={email}
      onPress={onPress}
    >
      {verification !== 'verified' && <VerificationPill state={verification} awaiting={awaiting} />}
    </Row>
  );
}
