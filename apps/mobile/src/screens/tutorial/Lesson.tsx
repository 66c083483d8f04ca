import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { defineStyles, Text, useLargeText } from '@/components';
import { moveReaderTo } from '@/device/reader-focus';
import { useStrings } from '@/lang';
import { SpotlightContext } from '@/screens/bulk-sign/Spotlight';
import { gap } from '@/theme';
import { Coach, type Advice } from './Coach';
import { column, useShortScreen } from './layout';
import { Parallax, useSlide } from './Pager';
import { PAGES } from './practice/rehearsal';
import { useCoaching, type Cue } from './use-coaching';
import { useReveal } from './use-reveal';

/** Tells the screen whether the page in view is done. */
export const SolvedContext = createContext<(solved: boolean) => void>(() => undefined);

/** Scrolls a part of the page into sight. */
export const RevealContext = createContext<(view: View | null) => void>(() => undefined);

interface LessonProps {
  title: string;
  instruction: string;
  /** Names what the page shows, when an action can swap that for something else. */
  scene?: string;
  cue?: Cue | null;
  /** What is happening while there is nothing for the user to do. */
  narration?: string | null;
  /** What the user has achieved. Having one makes the page solved. */
  outcome?: string | null;
  /** The answer to a wrong move. */
  remark?: string | null;
  /** Takes the coach's place. */
  action?: ReactNode;
  /** Stays in view above the coach, as a sheet's buttons do. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One page: an instruction, a live piece of Bulk sign, and the coach. */
export function Lesson(props: LessonProps) {
  const {
    title,
    instruction,
    scene,
    cue = null,
    narration,
    outcome,
    remark,
    action,
    footer,
    children
  } = props;
  const styles = useStyles();
  const t = useStrings().tutorial;
  const { index, active } = useSlide();
  const solved = Boolean(outcome);
  const { hinting, showing, showMe } = useCoaching(cue, solved, active);

  const reportSolved = use(SolvedContext);
  useEffect(() => {
    if (active) reportSolved(solved);
  }, [active, reportSolved, solved]);

  const heading = useRef<View>(null);
  useEffect(() => {
    // A new scene takes away the control that the reader was on.
    if (active) moveReaderTo(heading.current);
  }, [active, scene]);

  const on = active && cue ? cue.on : null;
  const { scroller, content, onInstructionLayout, reveal } = useReveal(scene);
  // Scrolling to the control before the hint would take the instruction away unread.
  const beam = useMemo(() => ({ on, onLit: hinting ? reveal : undefined }), [hinting, on, reveal]);
  const dockedBeam = useMemo(() => ({ on }), [on]);
  const isShort = useShortScreen();
  // On a short screen the instruction scrolls with the page, and in large text the title does too.
  const titleStays = !(useLargeText() && isShort);

  function advice(): Advice {
    if (remark) return { mood: 'explaining', words: remark };
    if (outcome) return { mood: 'praising', words: outcome };
    if (narration) return { mood: 'narrating', words: narration };
    return hinting && cue
      ? { mood: 'hinting', words: cue.hint }
      : { mood: 'waiting', words: t.yourMove };
  }

  const instructionView = (
    <Parallax lag={130}>
      <Text variant={isShort ? 'caption' : 'body'} tone="muted">
        {instruction}
      </Text>
    </Parallax>
  );
  const titleView = (
    <Parallax lag={70}>
      <View
        ref={heading}
        accessible
        role="heading"
        aria-label={`${title}, ${t.place(index + 1, PAGES.length)}`}
        tabIndex={-1}
        style={styles.unringed}
      >
        <Text variant={isShort ? 'heading' : 'headline'} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
      </View>
    </Parallax>
  );

  return (
    <>
      {titleStays && (
        <View style={[column, styles.title]}>
          {titleView}
          {!isShort && instructionView}
        </View>
      )}
      <ScrollView
        {...scroller}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.tall}
      >
        <View ref={content} collapsable={false} style={[column, styles.content]}>
          {isShort && (
            <View onLayout={onInstructionLayout} style={styles.words}>
              {!titleStays && titleView}
              {instructionView}
            </View>
          )}
          <SpotlightContext value={beam}>
            <RevealContext value={reveal}>{children}</RevealContext>
          </SpotlightContext>
        </View>
      </ScrollView>
      <View style={[column, styles.dock]}>
        <SpotlightContext value={dockedBeam}>{footer}</SpotlightContext>
        {action ?? <Coach {...advice()} onShowMe={cue && !showing ? showMe : undefined} />}
      </View>
    </>
  );
}

const useStyles = defineStyles(() => ({
  // Without `pan-y` a browser takes sideways touches in a scroller for itself.
  scroller: { touchAction: 'pan-y', userSelect: 'none' },
  tall: { flexGrow: 1 },
  content: { flexGrow: 1, gap: gap.md, paddingTop: gap.xs, paddingBottom: gap.md },
  words: { gap: gap.xs, paddingHorizontal: gap.xs },
  unringed: { outlineStyle: 'solid', outlineWidth: 0 },
  title: {
    gap: gap.xs,
    paddingHorizontal: gap.lg + gap.xs,
    paddingTop: gap.sm - 2,
    paddingBottom: gap.xs
  },
  dock: { gap: gap.sm - 2, paddingTop: gap.xs }
}));
