import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from '@/components';
import { useStrings } from '@/lang';

/** Asks before the screen is left, by any way, while it holds something that would be lost. */
export function DiscardGuard({ active }: { active: boolean }) {
  const t = useStrings().signers;
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  return (
    <ConfirmDialog
      visible={leaving !== undefined}
      title={t.discardTitle}
      message={t.discardMessage}
      confirmLabel={t.discard}
      cancelLabel={t.keepEditing}
      destructive
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
