import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gap, size } from '@/theme';
import { keyboardScrollable } from './keyboard-scroll';
import { OfflineBanner } from './OfflineBanner';
import { usePullToRefresh } from './PullToRefresh';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { defineStyles } from './styles';

interface ScreenProps extends ScreenHeaderProps {
  /** False for a list or a canvas: the children then fill the space, without padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays under the header while the content scrolls: a search box, tabs, a step bar. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home bar: the screen's main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** For a screen that never uses the server, and so has no use for the offline banner. */
  worksOffline?: boolean;
  children: ReactNode;
}

/** A screen's scrolling content, for a `Screen` with `scroll={false}` that lays itself out. */
export function ScreenScroll({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      {...keyboardScrollable}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().content, contentContainerStyle]}
      {...props}
    />
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, gap.md);
  return <View style={[useStyles().footer, { paddingBottom }]}>{children}</View>;
}

export function Screen(props: ScreenProps) {
  const { scroll = true, scrollRef, toolbar, footer, onRefresh, worksOffline, ...rest } = props;
  const { children, ...header } = rest;
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    // Android draws edge to edge, so it needs the padding as much as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.column}>
        <ScreenHeader {...header} />
        {!worksOffline && <OfflineBanner />}
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {scroll ? (
          <ScreenScroll
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={!footer && { paddingBottom: gap.xl + bottom }}
          >
            {children}
          </ScreenScroll>
        ) : (
          <View style={styles.canvas}>{children}</View>
        )}
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(palette => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
  toolbar: { gap: gap.xs, paddingHorizontal: gap.lg, paddingBottom: gap.xs },
  content: {
    flexGrow: 1,
    gap: gap.lg,
    paddingHorizontal: gap.lg,
    paddingTop: gap.sm,
    paddingBottom: gap.xl
  },
  canvas: { flex: 1 },
  footer: { gap: gap.sm, paddingHorizontal: gap.lg, paddingTop: gap.md }
}));
