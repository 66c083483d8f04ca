import { Card, IconBadge, Row } from '@/components';
import { useStrings } from '@/lang';
import { unsentOf } from '../drafts/draft';
import { useFileFacts } from '../FileFacts';
import { marksOf, type Mark } from '../placement/marks';
import { signersOf } from '../signer-edits';
import { SignerDisc } from '../SignerDisc';
import type { DocumentProps, Wizard } from '../use-wizard';

const pagesOf = (marks: Mark[]) =>
  [...new Set(marks.flatMap(({ box, by }) => (box && by !== 'device' ? box.page : [])))]
    .sort((a, b) => a - b)
    .join(', ');

export function FileRow({ wizard, document }: DocumentProps) {
  return (
    <Row
      strong
      title={document.title}
      subtitle={useFileFacts(document.file)}
      leading={<IconBadge icon="document-text-outline" tone="info" />}
      onPress={() => wizard.goTo('file')}
    />
  );
}

/** Who signs one document, in what order and where. */
export function SignersCard({
  wizard: { draft },
  document,
  onPress
}: DocumentProps & { onPress: () => void }) {
  const { review: t, steps, signers: words } = useStrings().wizard;
  const signers = signersOf(document, draft);
  const marks = marksOf(document, draft);
  if (signers.length === 0) return null;

  return (
    <Card heading={signers.length > 1 ? t.signersInOrder[draft.order] : steps.signers}>
      {signers.map(({ id, fullName, email, hidden, initials }, turn) => {
        const pages = pagesOf(
          marks.filter(({ kind, position }) => kind === 'signature' && position === turn)
        );
        const where = pages ? t.boxOnPage(pages) : t.placedAtSend;
        return (
          <Row
            key={id}
            title={fullName}
            subtitle={`${email}\n${hidden ? t.hidden : initials && document.file.pages.length > 1 ? `${where} · ${words.initials}` : where}`}
            leading={
              <SignerDisc
                position={turn}
                numbered={draft.order === 'serial' && signers.length > 1}
              />
            }
            onPress={onPress}
          />
        );
      })}
    </Card>
  );
}

/** The rest of what will be sent. Each row leads back to the step that set it. */
export function ExtrasCard({
  wizard,
  stampsLeft
}: {
  wizard: Wizard;
  stampsLeft: number | undefined;
}) {
  const { review: t, steps, placement } = useStrings().wizard;
  const { draft, document, goTo } = wizard;
  const stamps = unsentOf(draft).flatMap(each => each.stamps).length;
  const marks = document ? marksOf(document, draft) : [];
  const stampPages = pagesOf(marks.filter(({ kind }) => kind === 'stamp'));
  const qrPage = pagesOf(marks.filter(({ kind }) => kind === 'qr'));

  return (
    <Card heading={t.extras} inset="icon">
      <Row
        icon="mail-outline"
        title={steps.copies}
        subtitle={draft.copyRecipients.join(', ') || t.nothing}
        onPress={() => goTo('copies')}
      />
      <Row
        icon="ribbon-outline"
        title={t.stamps}
        subtitle={
          stampPages
            ? t.stampsOn(stamps, stampPages)
            : stamps > 0
              ? t.stampsInAll(stamps)
              : t.nothing
        }
        value={stamps > 0 && stampsLeft !== undefined ? t.stampsLeft(stampsLeft) : undefined}
        onPress={() => goTo('placement')}
      />
      {document && (
        <Row
          icon="qr-code-outline"
          title={placement.qr}
          subtitle={qrPage ? t.qrOnPage(qrPage) : t.placedAtSend}
          onPress={() => goTo('placement')}
        />
      )}
    </Card>
  );
}
