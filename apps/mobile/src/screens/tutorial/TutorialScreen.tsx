import { Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '@/components';
import { useUser } from '@/contexts/SessionContext';
import { watchArrowKeys } from '@/device/arrow-keys';
import { gap } from '@/theme';
import { useShortScreen } from './layout';
import { SolvedContext } from './Lesson';
import { Pager } from './Pager';
import { ConfirmPage } from './pages/ConfirmPage';
import { IntroPage } from './pages/IntroPage';
import { ReadyPage } from './pages/ReadyPage';
import { RecoverPage } from './pages/RecoverPage';
import { ReviewPage } from './pages/ReviewPage';
import { SelectPage } from './pages/SelectPage';
import { WatchPage } from './pages/WatchPage';
import { PracticeContext } from './practice/use-practice';
import { readProgress, type Progress } from './progress';
import { BottomBar, TopBar } from './TutorialBars';
import { useProgress } from './use-progress';

/** Opens where the user left off. */
export function TutorialScreen() {
  const styles = useStyles();
  const userId = useUser().id;
  const [start, setStart] = useState<Progress | null>(null);

  useEffect(() => void readProgress(userId).then(setStart), [userId]);

  return (
    <View style={styles.ground}>
      {/* A swipe to the right turns back a page, and must not also close the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {start && <Walkthrough start={start} />}
    </View>
  );
}

function Walkthrough({ start }: { start: Progress }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { page, rehearsal, turnTo, make, leaveFor } = useProgress(start);
  const isShort = useShortScreen();
  const position = useSharedValue(page);
  const [solved, setSolved] = useState(false);
  const focused = useIsFocused();
  const practice = useMemo(() => ({ page, rehearsal, make }), [page, rehearsal, make]);
  const { from } = useLocalSearchParams<{ from?: string }>();
  const leave = () => void leaveFor(from === 'bulk-sign' ? '/bulk-sign' : undefined);

  useEffect(() => {
    if (focused) return watchArrowKeys(direction => turnTo(page + direction));
  }, [focused, page, turnTo]);

  const pages = useMemo(
    () => [
      <IntroPage key="intro" />,
      <SelectPage key="select" />,
      <ReviewPage key="review" />,
      <ConfirmPage key="confirm" />,
      <WatchPage key="watch" />,
      <RecoverPage key="recover" />,
      <ReadyPage key="ready" onLeave={leaveFor} />
    ],
    [leaveFor]
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.middle}>
      <View
        style={[
          styles.stage,
          {
            paddingTop: insets.top,
            paddingBottom: Math.max(insets.bottom, isShort ? gap.xs : gap.md)
          }
        ]}
      >
        <TopBar page={page} onLeave={leave} />
        <PracticeContext value={practice}>
          <SolvedContext value={setSolved}>
            <Pager {...{ pages, page, width, position }} onSwipe={turnTo} />
          </SolvedContext>
        </PracticeContext>
        <BottomBar {...{ page, position, solved }} onTurn={turnTo} onLeave={leave} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles(palette => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  middle: { flex: 1, justifyContent: 'center' },
  // On a tall tablet, the coach would otherwise end up far from what it speaks of.
  stage: { flex: 1, maxHeight: 1000 }
}));
