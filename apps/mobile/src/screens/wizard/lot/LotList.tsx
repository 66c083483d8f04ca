import type { SigningOrder } from '@esign/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, Icon, StatusPill, Tappable, Text, type StatusPillProps } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { unsentOf, type DraftDocument, type Parties } from '../drafts/draft';
import { SignatureBlock } from '../placement/SignatureBlock';
import { isSeated, signersOf } from '../signer-edits';
import { SignerDisc } from '../SignerDisc';
import type { DocumentProps, Wizard } from '../use-wizard';
import { useStanding } from './use-standing';

interface LotListProps {
  wizard: Wizard;
  opens: 'summary' | 'placement';
  header: ReactNode;
}

/** A row for each document, with its people and a picture of where they sign. */
export function LotList({ wizard, opens, header }: LotListProps) {
  const t = useStrings().wizard.lot;
  const documents = unsentOf(wizard.draft);
  return (
    <CardList
      testID="lot"
      items={documents}
      header={
        <>
          {header}
          <Text role="heading" variant="label" tone="muted" style={styles.heading}>
            {t.count(documents.length)}
          </Text>
        </>
      }
      renderRow={document => <LotRow wizard={wizard} document={document} opens={opens} />}
    />
  );
}

function LotRow({ wizard, document, opens }: DocumentProps & Pick<LotListProps, 'opens'>) {
  const { seats, people, widelyNamed, order } = wizard.draft;
  const { label, tone, icon } = useStanding({ wizard, document }) ?? {};
  return (
    <RowFace
      {...{ document, seats, people, widelyNamed, order, label, tone, icon, opens }}
      open={wizard.open}
    />
  );
}

interface RowFaceProps extends Parties, Partial<StatusPillProps> {
  document: DraftDocument;
  order: SigningOrder;
  opens: LotListProps['opens'];
  open: Wizard['open'];
}

// Each answer about one file, and each key typed into the note, would otherwise redraw every row.
const RowFace = memo(function RowFace(props: RowFaceProps) {
  const { document, seats, people, widelyNamed, order, label, tone, icon, opens, open } = props;
  const parties = { seats, people, widelyNamed };
  const signers = signersOf(document, parties);

  return (
    <Tappable onPress={() => open({ id: document.id, part: opens })} style={styles.row}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {document.title || document.file.name}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </View>
      {signers.map(({ id, fullName, email }, turn) => (
        <View key={id} style={styles.line}>
          <SignerDisc position={turn} numbered={order === 'serial'} size={22} />
          <Text variant="caption" style={styles.words}>
            {fullName}
            {!isSeated(parties, id) && <Text variant="caption" tone="muted">{` · ${email}`}</Text>}
          </Text>
        </View>
      ))}
      {label && tone ? <StatusPill label={label} tone={tone} icon={icon} /> : null}
      <SignatureBlock document={document} draft={parties} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: gap.lg, paddingTop: gap.xs },
  row: { gap: gap.xs + 2, padding: gap.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 }
});
