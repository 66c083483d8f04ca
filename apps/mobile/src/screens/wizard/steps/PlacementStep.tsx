import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, Docked, Notice, Text } from '@/components';
import { useStrings } from '@/lang';
import { PageControls } from '@/screens/reader/PageControls';
import { gap, size } from '@/theme';
import { AddMarkSheet } from '../placement/AddMarkSheet';
import { adjusted, broughtToPage, type Adjustment } from '../placement/adjustments';
import { withMovesSeen } from '../placement/arrange';
import { MarkChips } from '../placement/MarkChips';
import { withMoreBox, withoutMark, withStamp, type Mark } from '../placement/marks';
import { MarkTools } from '../placement/MarkTools';
import { startOnPage } from '../placement/starting-places';
import { useAdvice } from '../placement/use-advice';
import { useMarkLook, useWhereabouts } from '../placement/use-mark-look';
import type { Placement } from '../placement/use-placement';
import { StepFrame } from '../StepFrame';
import type { DocumentProps } from '../use-wizard';

/** The controls under the page, on which the marks are dragged. */
export function PlacementStep({
  wizard,
  document,
  placement
}: DocumentProps & { placement: Placement }) {
  const { common, wizard: words } = useStrings();
  const t = words.placement;
  const { draft, editDocument } = wizard;
  const { marks, signers, page, selected, camera } = placement;
  const lookOf = useMarkLook(signers);
  const whereabouts = useWhereabouts();
  const advice = useAdvice({ wizard, document });
  const [adding, setAdding] = useState(false);
  const [fullPage, setFullPage] = useState<number>();
  const problem =
    fullPage === page ? t.noRoom : !wizard.problems.marks && Object.values(wizard.problems)[0];
  const message = problem || advice.map(each => each.message).join(' ');
  const marksHere = marks.filter(({ box }) => box?.page === page);
  const elsewhere = selected?.box?.page;

  // From here on, the sender is told when another PDF moves what they have seen.
  const isFirstLook = document.showing === null;
  useEffect(() => {
    if (isFirstLook && !problem) editDocument(now => ({ ...now, showing: { markId: null } }));
  }, [isFirstLook, problem, editDocument]);

  const turnTo = (wanted: number) => editDocument(now => ({ ...now, showing: { page: wanted } }));

  function adjustByButton(mark: Mark, adjustment: Adjustment) {
    const box = placement.adjust(mark.id, adjustment);
    if (box) AccessibilityInfo.announceForAccessibility(whereabouts(lookOf(mark).spoken, box));
    setFullPage(box?.page === page ? undefined : page);
  }

  /** It finds its own place, unless the sender has turned to a page where nobody signs. */
  function addStamp() {
    const added = withStamp(document);
    const id = added.stamps.at(-1) ?? '';
    const hasTurned = document.showing !== null && 'page' in document.showing;
    const belongsHere = hasTurned && !marksHere.some(({ kind }) => kind === 'signature');
    editDocument(() =>
      belongsHere
        ? adjusted(id, broughtToPage(page))(added, draft)
        : { ...added, showing: { markId: id } }
    );
    placement.choose(id);
    setAdding(false);
  }

  function addBox(signerId: string) {
    const taken = [...document.file.takenAreas, ...marks.flatMap(({ box }) => box ?? [])];
    const box = startOnPage('signature', page, placement.pageSize, taken) ?? null;
    const { id, document: added } = withMoreBox(document, signerId, { box, by: 'device' });
    if (box) editDocument(() => ({ ...added, showing: { page } }));
    else setFullPage(page);
    placement.choose(id);
    setAdding(false);
  }

  function leaveBy(go: (() => void) | undefined) {
    return () => {
      editDocument(withMovesSeen);
      go?.();
    };
  }

  return (
    <StepFrame
      wizard={wizard}
      content="underPage"
      {...(draft.opened
        ? {
            onDone: leaveBy(() =>
              wizard.open(draft.step === 'placement' ? null : { id: document.id, part: 'summary' })
            )
          }
        : {
            backward: { label: common.goBack, onPress: leaveBy(wizard.back) },
            forward: { label: common.next, onPress: leaveBy(wizard.next) }
          })}
    >
      {/* Above the buttons, which must not shift under a finger when it comes and goes. */}
      {message ? (
        <Docked share={1 / 6} style={styles.advice}>
          <Notice
            tone={problem || wizard.problems.marks ? 'bad' : advice[0]?.tone}
            message={message}
          />
        </Docked>
      ) : null}
      <PageControls
        page={page}
        count={document.file.pages.length}
        onPage={turnTo}
        zoom={camera.zoom}
        onZoom={camera.zoomOnFocus}
      />
      <MarkChips
        marks={marks}
        lookOf={lookOf}
        selectedId={selected?.id}
        page={page}
        onChoose={placement.choose}
        onAdd={() => setAdding(true)}
      />
      <View style={styles.tools}>
        {!selected ? (
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.3}>
            {marksHere.length > 0 ? t.hint : t.emptyPageHint}
          </Text>
        ) : elsewhere === page ? (
          <MarkTools
            kind={selected.kind}
            pageSize={placement.pageSize}
            zoom={camera.zoom}
            onAdjust={adjustment => adjustByButton(selected, adjustment)}
            onRemove={
              selected.kind === 'stamp' || selected.ordinal > 1
                ? () =>
                    editDocument(now => ({ ...withoutMark(now, selected.id), showing: { page } }))
                : undefined
            }
          />
        ) : (
          <View style={styles.choices}>
            <Button
              compact
              variant="tinted"
              label={elsewhere ? t.bringHere : t.putHere}
              onPress={() => adjustByButton(selected, broughtToPage(page))}
              style={styles.choice}
            />
            {elsewhere !== undefined && (
              <Button
                compact
                variant="tinted"
                label={t.showOn(elsewhere)}
                onPress={() => turnTo(elsewhere)}
                style={styles.choice}
              />
            )}
          </View>
        )}
      </View>
      {adding && (
        <AddMarkSheet
          document={document}
          signers={signers}
          page={page}
          onStamp={addStamp}
          onBox={addBox}
          onClose={() => setAdding(false)}
        />
      )}
    </StepFrame>
  );
}

const styles = StyleSheet.create({
  advice: { marginHorizontal: gap.lg, marginBottom: gap.sm },
  choices: { flexDirection: 'row', gap: gap.sm },
  choice: { flexGrow: 1, flexShrink: 1 },
  // One height whatever it holds, so that the page does not jump under a finger that selects a mark.
  tools: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: gap.lg }
});
