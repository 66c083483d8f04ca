import { SIGNER_FILTERS, type SignerFilter } from '@esign/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSigners } from '@/api/signers';
import {
  Button,
  EmptyState,
  Notice,
  PagedList,
  PillTabs,
  Screen,
  SearchBox,
  useSearchTerm
} from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useOnline } from '@/contexts/ConnectionContext';
import { useStrings } from '@/lang';
import { InviteSignersSheet } from './InviteSignersSheet';
import { SignerRow } from './SignerRow';

export function SignersScreen() {
  const { menu, signers: t } = useStrings();
  const [typed, setTyped] = useState('');
  const { verification } = useLocalSearchParams<{ verification?: string }>();
  const [filter, setFilter] = useState<SignerFilter | 'all'>(
    SIGNER_FILTERS.find(known => known === verification) ?? 'all'
  );
  const term = useSearchTerm(typed);
  const list = useSigners(term, filter === 'all' ? undefined : filter);
  const registers = useCan('registerSigners');
  const isOnline = useOnline();
  const [isInviting, setInviting] = useState(false);
  const [invitedCount, setInvitedCount] = useState(0);
  const filters = SIGNER_FILTERS.map(value => ({
    value,
    label: value === 'review' ? t.toReview : t.states[value]
  }));

  return (
    <Screen
      title={menu.signers}
      leading="menu"
      scroll={false}
      toolbar={
        <>
          <SearchBox label={t.search} value={typed} onChange={setTyped} />
          <PillTabs<SignerFilter | 'all'>
            label={t.filter}
            options={[{ value: 'all', label: t.everyone }, ...filters]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={
        registers && (
          <>
            <Button
              icon="mail-outline"
              label={t.invite.title}
              disabled={!isOnline}
              onPress={() => setInviting(true)}
            />
            <Button
              variant="tinted"
              icon="camera-outline"
              label={t.add}
              needsConnection
              onPress={() => router.push('/signers/new')}
            />
          </>
        )
      }
    >
      <PagedList
        list={list}
        inset="badge"
        renderRow={signer => (
          <SignerRow signer={signer} onPress={() => router.push(`/signers/${signer.id}`)} />
        )}
        header={
          invitedCount > 0 ? (
            <Notice tone="good" message={t.invite.sent(invitedCount)} />
          ) : undefined
        }
        empty={
          term || filter !== 'all' ? (
            <EmptyState icon="search-outline" title={t.noMatchTitle} message={t.noMatch} />
          ) : (
            <NoSigners />
          )
        }
      />
      {isInviting && (
        <InviteSignersSheet
          onClose={() => setInviting(false)}
          onInvited={(_, newCount) => {
            setInvitedCount(newCount);
            setInviting(false);
          }}
        />
      )}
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
