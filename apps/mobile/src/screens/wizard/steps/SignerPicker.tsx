import { fieldMessage, LIMITS, type Signer } from '@esign/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSigners } from '@/api/signers';
import {
  Button,
  Checkbox,
  EmptyState,
  Notice,
  PagedList,
  RoundButton,
  SearchBox,
  useSearchTerm
} from '@/components';
import { haptics } from '@/device/haptics';
import { useLanguage, useStrings } from '@/lang';
import { VerificationPill } from '@/screens/signers/Verification';
import { gap } from '@/theme';
import { withoutSigner, withSigner } from '../signer-edits';
import { StepFrame } from '../StepFrame';
import type { Wizard } from '../use-wizard';

const register = () => router.push('/signers/new');

export function SignerPicker({ wizard, onDone }: { wizard: Wizard; onDone: () => void }) {
  const { common, wizard: words } = useStrings();
  const t = words.signers;
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const term = useSearchTerm(typed);
  const list = useSigners(term);
  const chosen = wizard.draft.signers;
  const [cameFromList] = useState(chosen.length > 0);
  const isFull = chosen.length >= LIMITS.signers;
  const problem = isFull ? fieldMessage('too_many_signers', language) : wizard.problems.signers;

  function renderRow(signer: Signer) {
    const isChosen = chosen.some(({ id }) => id === signer.id);
    const { verification } = signer;
    return (
      <Checkbox
        label={signer.fullName}
        subtitle={signer.isMember ? signer.email : `${signer.email} · ${t.external}`}
        checked={isChosen}
        disabled={!isChosen && (isFull || verification === 'rejected')}
        onChange={wanted => {
          haptics.select();
          wizard.edit(draft =>
            wanted ? withSigner(draft, signer) : withoutSigner(draft, signer.id)
          );
        }}
      >
        {verification !== 'verified' && <VerificationPill state={verification} />}
      </Checkbox>
    );
  }

  return (
    <StepFrame
      wizard={wizard}
      scroll={false}
      toolbar={
        <View style={styles.tools}>
          <View style={styles.search}>
            <SearchBox label={t.search} value={typed} onChange={setTyped} />
          </View>
          <RoundButton
            icon="person-add-outline"
            tone="accent"
            label={t.register}
            onPress={register}
          />
        </View>
      }
      status={problem && <Notice tone="caution" message={problem} />}
      backward={
        cameFromList && chosen.length > 0 ? { label: common.goBack, onPress: onDone } : undefined
      }
      forward={{
        label: chosen.length > 0 ? t.chosen(chosen.length) : t.chooseSome,
        disabled: chosen.length === 0,
        onPress: onDone
      }}
    >
      <PagedList
        list={list}
        renderRow={renderRow}
        inset="icon"
        empty={
          <EmptyState
            icon="people-outline"
            title={term ? t.noMatchTitle : t.noneTitle}
            message={term ? t.noMatch : t.none}
          >
            <Button variant="tinted" label={t.register} onPress={register} />
          </EmptyState>
        }
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  search: { flex: 1 }
});
