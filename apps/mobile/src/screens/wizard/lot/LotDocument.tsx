import { Button, Card, Notice, Row } from '@/components';
import { useStrings } from '@/lang';
import type { Person } from '../drafts/draft';
import { useFileFacts } from '../FileFacts';
import { SignatureBlock } from '../placement/SignatureBlock';
import { ownSignersOf, peopleOf, signersOf, withPeople, withSignerOn } from '../signer-edits';
import { StepFrame } from '../StepFrame';
import { SignersCard } from '../steps/DraftSummary';
import { TitleField } from '../steps/FileStep';
import { SignerPicker } from '../steps/SignerPicker';
import { useFilePicking } from '../use-file-picking';
import type { DocumentProps } from '../use-wizard';
import { useStanding } from './use-standing';

/** One of several documents, opened from Review to be changed by itself. */
export function LotDocument(props: DocumentProps) {
  const { wizard, document } = props;
  const { lot: t, steps, file } = useStrings().wizard;
  const standing = useStanding(props);
  const picking = useFilePicking(wizard);
  const open = (part: 'signers' | 'placement') => () => wizard.open({ id: document.id, part });
  const lacksSigner =
    !ownSignersOf(document, wizard.draft) || signersOf(document, wizard.draft).length === 0;

  return (
    <StepFrame wizard={wizard} status={picking.notices} onDone={() => wizard.open(null)}>
      <TitleField {...props} />
      {standing && (
        <Notice tone={standing.tone} message={standing.message}>
          {lacksSigner && <Button compact label={t.chooseItsSigner} onPress={open('signers')} />}
        </Notice>
      )}
      <SignatureBlock document={document} draft={wizard.draft} />
      <SignersCard {...props} onPress={open('signers')} />
      <Card inset="icon">
        <Row icon="move-outline" title={steps.placement} onPress={open('placement')} />
        <Row
          icon="folder-open-outline"
          title={file.replace}
          subtitle={`${document.file.name}\n${useFileFacts(document.file)}`}
          disabled={picking.busy}
          onPress={() => picking.replace(document)}
        />
        <Row
          icon="trash-outline"
          tone="bad"
          title={t.remove}
          trailing={null}
          onPress={() => picking.remove(document)}
        />
      </Card>
    </StepFrame>
  );
}

export function LotDocumentSigners({ wizard, document }: DocumentProps) {
  const { common, wizard: t } = useStrings();
  const { draft, edit, editDocument } = wizard;
  const chosen = signersOf(document, draft).map(({ id }) => id);
  const close = () => wizard.open({ id: document.id, part: 'summary' });

  function choose(person: Person, wanted: boolean) {
    edit(current => withPeople(current, [person]));
    editDocument((now, current) => withSignerOn(now, current, person.id, wanted));
  }

  function confirm() {
    editDocument((now, current) => ({ ...now, own: ownSignersOf(now, current) ?? [] }));
    close();
  }

  return (
    <SignerPicker
      wizard={wizard}
      intro={t.lot.whoSignsThis(document.title)}
      chosen={chosen}
      suggested={peopleOf(draft, document.file.named ?? []).map(person => ({ person }))}
      onChoose={choose}
      invitesOne
      onInvited={people => {
        people.forEach(person => choose(person, true));
        close();
      }}
      backward={{ label: common.goBack, onPress: close }}
      forward={{
        label: chosen.length > 0 ? t.signers.chosen(chosen.length) : t.signers.chooseSome,
        disabled: chosen.length === 0,
        onPress: confirm
      }}
    />
  );
}
