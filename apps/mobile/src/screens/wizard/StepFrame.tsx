import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Docked,
  RoundButton,
  ScreenFooter,
  ScreenScroll,
  StepBack,
  useLargeText,
  type IconName
} from '@/components';
import { useStrings } from '@/lang';
import { gap } from '@/theme';
import type { Wizard } from './use-wizard';

interface StepFrameProps {
  wizard: Wizard;
  /** A `list` scrolls by itself, and what lies `underPage` leaves the page all the room it can. */
  content?: 'form' | 'list' | 'underPage';
  /** Stays above the content. */
  toolbar?: ReactNode;
  /** Stays in view above the buttons. */
  status?: ReactNode;
  /** Replaces Next. */
  forward?: Omit<ComponentProps<typeof Button>, 'style'>;
  /** Replaces going to the step before. */
  backward?: { label: string; icon?: IconName; onPress: () => void };
  /** For what is open on top of a step: its one button, and the system's Back, lead here. */
  onDone?: () => void;
  children: ReactNode;
}

/** A step's content, and the way back and on. */
export function StepFrame(props: StepFrameProps) {
  const { wizard, content = 'form', toolbar, status, forward, backward, onDone, children } = props;
  const t = useStrings();
  const largeText = useLargeText();
  const onBack = onDone ? undefined : (backward?.onPress ?? wizard.back);
  const backLabel = backward?.label ?? t.common.goBack;
  const usual = onDone
    ? { label: t.wizard.done, onPress: onDone }
    : { label: t.common.next, onPress: wizard.next };

  return (
    <>
      <StepBack onBack={onDone ?? onBack} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {content === 'form' ? (
        <ScreenScroll>{children}</ScreenScroll>
      ) : (
        <View style={styles[content]}>{children}</View>
      )}
      <ScreenFooter>
        {status ? (
          <Docked share={content === 'underPage' ? 1 / 6 : undefined}>{status}</Docked>
        ) : null}
        <View style={styles.buttons}>
          {onBack &&
            (largeText ? (
              <RoundButton
                icon={backward?.icon ?? 'chevron-back'}
                label={backLabel}
                onPress={onBack}
              />
            ) : (
              <Button variant="tinted" label={backLabel} onPress={onBack} />
            ))}
          <Button {...(forward ?? usual)} style={styles.forward} />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: gap.lg, paddingBottom: gap.xs },
  list: { flex: 1 },
  underPage: { flexShrink: 1 },
  buttons: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.sm },
  forward: { flex: 1 }
});
