import type { Signer } from '@esign/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Segmented, Sheet } from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { InviteManyForm } from './InviteManyForm';
import { InviteOneForm } from './InviteOneForm';

interface InviteSignersSheetProps {
  /** Leaves out the pasted list. */
  single?: boolean;
  initialName?: string;
  /** Those who already had a record are among `signers`, in whatever state. */
  onInvited: (signers: Signer[], newCount: number) => void;
  onClose: () => void;
}

const WAYS = ['one', 'many'] as const;

export function InviteSignersSheet(props: InviteSignersSheetProps) {
  const { single, initialName, onInvited, onClose } = props;
  const t = useStrings().signers;
  const [way, setWay] = useState<(typeof WAYS)[number]>('one');
  const [isEdited, setEdited] = useState(false);
  const [isLeaving, setLeaving] = useState(false);
  const onEdit = () => setEdited(true);

  return (
    <Sheet
      visible
      guarded
      title={isLeaving ? t.invite.discardTitle : t.invite.title}
      onClose={isEdited ? () => setLeaving(!isLeaving) : onClose}
    >
      {isLeaving && (
        <>
          <Button destructive label={t.discard} onPress={onClose} />
          <Button variant="plain" label={t.keepEditing} onPress={() => setLeaving(false)} />
        </>
      )}
      {!single && !isLeaving && (
        <Segmented
          tabs
          label={t.invite.how}
          options={WAYS.map(value => ({ value, label: t.invite[value] }))}
          value={way}
          onChange={setWay}
        />
      )}
      <Pane shown={way === 'one' && !isLeaving}>
        <InviteOneForm
          initialName={initialName}
          onInvited={(signer, isNew) => onInvited([signer], isNew ? 1 : 0)}
          onEdit={onEdit}
        />
      </Pane>
      <Pane shown={way === 'many' && !isLeaving}>
        <InviteManyForm onInvited={onInvited} onEdit={onEdit} />
      </Pane>
    </Sheet>
  );
}

/** Stays mounted while hidden, so that it keeps what was typed. */
function Pane({ shown, children }: { shown: boolean; children: ReactNode }) {
  return <View style={{ gap: gap.md, display: shown ? 'flex' : 'none' }}>{children}</View>;
}
