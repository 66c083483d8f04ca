import { VERIFICATIONS, type Signer, type Verification } from '@esign/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { useSigners } from '@/api/signers';
import {
  Avatar,
  Button,
  EmptyState,
  PagedList,
  PillTabs,
  Row,
  Screen,
  SearchBox,
  StatusPill,
  useSearchTerm
} from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { VerificationPill } from './Verification';

export function SignersScreen() {
  const { menu, signers: t } = useStrings();
  const [typed, setTyped] = useState('');
  const { verification } = useLocalSearchParams<{ verification?: string }>();
  const [filter, setFilter] = useState<Verification | 'all'>(
    VERIFICATIONS.find(known => known === verification) ?? 'all'
  );
  const term = useSearchTerm(typed);
  const list = useSigners(term, filter === 'all' ? undefined : filter);
  const registers = useCan('registerSigners');
  const filters = VERIFICATIONS.map(value => ({ value, label: t.states[value] }));

  return (
    <Screen
      title={menu.signers}
      leading="menu"
      scroll={false}
      toolbar={
        <>
          <SearchBox label={t.search} value={typed} onChange={setTyped} />
          <PillTabs<Verification | 'all'>
            label={t.filter}
            options={[{ value: 'all', label: t.everyone }, ...filters]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        registers && (
          <Button
            icon="person-add-outline"
            label={t.add}
            needsConnection
            onPress={() => router.push('/signers/new')}
          />
        )
      }
    >
      <PagedList
        list={list}
        inset="badge"
        renderRow={signer => <SignerRow signer={signer} />}
        empty={
          term || filter !== 'all' ? (
            <EmptyState icon="search-outline" title={t.noMatchTitle} message={t.noMatch} />
          ) : (
            <NoSigners />
          )
        }
      />
    </Screen>
  );
}

function NoSigners() {
  const t = useStrings().signers;
  const registers = useCan('registerSigners');
  const onlySigns = useCan('sign') && !registers;
  const message = registers ? t.noneForSender : onlySigns ? t.noneForSigner : t.noneForOthers;
  return (
    <EmptyState icon="id-card-outline" title={t.noneTitle} message={message}>
      {onlySigns && (
        <Button
          label={t.verifySelf}
          needsConnection
          onPress={() => router.push('/signers/new?self=1')}
        />
      )}
    </EmptyState>
  );
}

function SignerRow({ signer }: { signer: Signer }) {
  const t = useStrings().signers;
  return (
    <Row
      strong
      title={signer.fullName}
      subtitle={signer.email}
      leading={<Avatar name={signer.fullName} />}
      onPress={() => router.push(`/signers/${signer.id}`)}
    >
      <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs, paddingTop: gap.xs }}>
        <VerificationPill state={signer.verification} />
        <StatusPill label={signer.isMember ? t.member : t.external} tone="neutral" />
      </View>
    </Row>
  );
}
