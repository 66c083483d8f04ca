import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import {
  Button,
  CardList,
  ConfirmDialog,
  defineStyles,
  EmptyState,
  ErrorState,
  Icon,
  IconBadge,
  LoadingState,
  RoundButton,
  Row,
  StatusPill,
  Text
} from '@/components';
import { useCan } from '@/contexts/CompanyContext';
import { useFormat, useStrings } from '@/lang';
import { gap } from '@/theme';
import { STEPS, unsentOf, type Draft } from './draft';
import { deleteDraft } from './draft-store';
import { useDrafts } from './use-drafts';

function useDraftName() {
  const { andMore } = useStrings().wizard.drafts;
  return ({ documents: [first, ...rest] }: Draft) => {
    const name = first?.title.trim() || (first?.file.name ?? '');
    return rest.length > 0 ? andMore(name, rest.length) : name;
  };
}

/** The drafts on this device, for the Documents screen. */
export function DraftList({ search = '' }: { search?: string }) {
  const t = useStrings().wizard;
  const canSend = useCan('sendDocuments');
  const { drafts, error } = useDrafts(search);
  const [doomed, setDoomed] = useState<Draft>();
  const deleting = useMutation({ mutationFn: deleteDraft, onSuccess: () => setDoomed(undefined) });
  const nameOf = useDraftName();

  if (!drafts) return error ? <ErrorState error={error} /> : <LoadingState />;

  return (
    <>
      <CardList
        items={drafts}
        inset="badge"
        renderRow={draft => <DraftRow draft={draft} onDelete={() => setDoomed(draft)} />}
        empty={
          search ? (
            <EmptyState
              icon="search-outline"
              title={t.drafts.noMatchTitle}
              message={t.drafts.noMatch}
            />
          ) : (
            <EmptyState icon="create-outline" title={t.drafts.noneTitle} message={t.drafts.none}>
              {canSend && (
                <Button label={t.startAnother} onPress={() => router.push('/documents/new')} />
              )}
            </EmptyState>
          )
        }
      />
      {doomed && (
        <ConfirmDialog
          visible
          destructive
          title={t.drafts.discardTitle}
          message={t.drafts.discardMessage(nameOf(doomed))}
          confirmLabel={t.drafts.discardDraft}
          error={deleting.error}
          onConfirm={() => deleting.mutate(doomed)}
          onCancel={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

function DraftRow({ draft, onDelete }: { draft: Draft; onDelete: () => void }) {
  const styles = useStyles();
  const t = useStrings().wizard;
  const nameOf = useDraftName();
  const sent = draft.documents.length - unsentOf(draft).length;
  const { relative } = useFormat();
  const swipeable = useRef<SwipeableMethods>(null);
  // A browser ends a swipe made with a mouse by clicking the row.
  const swiping = useRef(false);

  function open() {
    if (!swiping.current) router.push({ pathname: '/documents/new', params: { draft: draft.id } });
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={56}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableOpen={() => {
        swipeable.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.underside}>
          <Icon name="trash-outline" tone="onSolid" />
          <Text variant="micro" tone="onSolid">
            {t.drafts.discard}
          </Text>
        </View>
      )}
    >
      <View style={styles.line}>
        <Row
          strong
          title={nameOf(draft)}
          subtitle={`${t.stepOf(STEPS.indexOf(draft.step) + 1, STEPS.length)} · ${relative(draft.savedAt)}`}
          leading={<IconBadge icon="create-outline" tone="neutral" />}
          trailing={null}
          onPress={open}
          style={styles.row}
        >
          {sent > 0 && (
            <StatusPill
              tone="info"
              icon="paper-plane-outline"
              label={t.lot.sentOf(sent, draft.documents.length)}
            />
          )}
          {draft.documents.some(({ unanswered }) => unanswered) && (
            <StatusPill tone="caution" icon="help-circle-outline" label={t.drafts.mayBeSent} />
          )}
        </Row>
        <RoundButton
          variant="bare"
          tone="muted"
          icon="trash-outline"
          label={t.drafts.discardNamed(nameOf(draft))}
          onPress={onDelete}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = defineStyles(palette => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: gap.xs,
    backgroundColor: palette.card
  },
  row: { flex: 1, paddingRight: 0 },
  underside: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xxs,
    backgroundColor: palette.solidBad
  }
}));
