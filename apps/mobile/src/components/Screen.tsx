import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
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
          <ScrollView
            ref={scrollRef}
            {...keyboardScrollable}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: gap.xl + (footer ? 0 : bottom) }
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.canvas}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: Math.max(bottom, gap.md) }]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(palette => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.column },
  toolbar: { gap: gap.xs, paddingHorizontal: gap.lg, paddingBottom: gap.xs },
  content: { flexGrow: 1, gap: gap.lg, paddingHorizontal: gap.lg, paddingTop: gap.sm },
  canvas: { flex: 1 },
  footer: { gap: gap.sm, paddingHorizontal: gap.lg, paddingTop: gap.md }
}));
