import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { FailureNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps extends Pick<
  ButtonProps,
  'destructive' | 'busy' | 'disabled' | 'needsConnection'
> {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Why the last try failed. The dialog stays open to show it. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  /** Goes between the message and the buttons: a field, or a summary. */
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, confirmLabel, cancelLabel, error, ...rest } = props;
  const { onConfirm, onCancel, children, ...button } = rest;
  const t = useStrings();
  return (
    <Sheet visible={visible} title={title} onClose={onCancel} guarded={Boolean(children)}>
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      <FailureNotice error={error} />
      <View style={{ gap: gap.xs, paddingTop: gap.sm }}>
        <Button label={confirmLabel} onPress={onConfirm} {...button} />
        <Button variant="plain" label={cancelLabel ?? t.common.dismiss} onPress={onCancel} />
      </View>
    </Sheet>
  );
}
