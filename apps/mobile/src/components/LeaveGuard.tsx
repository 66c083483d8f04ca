import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  active: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before the screen is left, by any way, while that would lose or stop something. */
export function LeaveGuard({ active, ...words }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (leaving && !active) setLeaving(undefined);
  return (
    <ConfirmDialog
      {...words}
      destructive
      visible={leaving !== undefined}
      onConfirm={() => {
        setLeaving(undefined);
        if (leaving) navigation.dispatch(leaving);
      }}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
