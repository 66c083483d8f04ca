import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList, Icon, StatusPill, Tappable, Text } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { unsentOf } from '../drafts/draft';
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
      renderRow={document => (
        <LotRow
          wizard={wizard}
          document={document}
          onPress={() => wizard.open({ id: document.id, part: opens })}
        />
      )}
    />
  );
}

function LotRow({ wizard, document, onPress }: DocumentProps & { onPress: () => void }) {
  const { draft } = wizard;
  const standing = useStanding({ wizard, document });
  const signers = signersOf(document, draft);

  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.line}>
        <Text variant="strong" style={styles.words}>
          {document.title || document.file.name}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </View>
      {signers.map(({ id, fullName, email }, turn) => (
        <View key={id} style={styles.line}>
          <SignerDisc position={turn} numbered={draft.order === 'serial'} size={22} />
          <Text variant="caption" style={styles.words}>
            {fullName}
            {!isSeated(draft, id) && <Text variant="caption" tone="muted">{` · ${email}`}</Text>}
          </Text>
        </View>
      ))}
      {standing && <StatusPill {...standing} />}
      <SignatureBlock document={document} draft={draft} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: gap.lg, paddingTop: gap.xs },
  row: { gap: gap.xs + 2, padding: gap.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  words: { flex: 1 }
});
