import { fieldMessage, LIMITS, type Box, type PageSize } from '@esign/domain';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components';
import { haptics } from '@/device/haptics';
import { useLanguage, useStrings } from '@/lang';
import { PageControls } from '@/screens/reader/PageControls';
import { gap, size } from '@/theme';
import type { FileKey } from '@/types/files';
import type { Wizard } from '../use-wizard';
import { MarkChips } from './MarkChips';
import {
  adjusted,
  broughtToPage,
  marksOf,
  stampId,
  withoutStamp,
  withStamp,
  type Adjustment,
  type Mark
} from './marks';
import { MarkTools } from './MarkTools';
import { PageStage } from './PageStage';
import { PlacedMark } from './PlacedMark';
import { useMarkLook, useWhereabouts } from './use-mark-look';
import { useStage } from './use-stage';

interface PlacementEditorProps {
  wizard: Wizard;
  file: FileKey;
  page: number;
  pageSize: PageSize;
  pageCount: number;
  onPage: (page: number) => void;
  /** Says why something could not be done. Undefined withdraws it. */
  onRefusal: (message: string | undefined) => void;
}

export function PlacementEditor({
  wizard: { draft, edit },
  file,
  page,
  pageSize,
  pageCount,
  onPage,
  onRefusal
}: PlacementEditorProps) {
  const t = useStrings().wizard.placement;
  const language = useLanguage();
  const lookOf = useMarkLook(draft.signers);
  const whereabouts = useWhereabouts();
  const [selectedId, setSelectedId] = useState<string>();
  const marks = marksOf(draft);
  const marksHere = marks.filter(mark => mark.box.page === page);
  const selected = marks.find(mark => mark.id === selectedId);
  const focus = selected?.box.page === page ? selected.box : undefined;
  const camera = useStage(pageSize, focus);

  // Choosing a mark on the page shifts nothing, because a finger is on it. Choosing its chip does.
  const [reveals, setReveals] = useState(0);
  const revealFocus = useEffectEvent(() => focus && camera.reveal(focus));
  useEffect(() => void revealFocus(), [reveals]);

  const adjust = useCallback(
    (id: string, adjustment: Adjustment) => {
      const next = edit(current => adjusted(current, id, adjustment));
      onRefusal(undefined);
      setReveals(count => count + 1);
      return marksOf(next).find(mark => mark.id === id)?.box;
    },
    [edit, onRefusal]
  );

  function choose(id: string) {
    haptics.select();
    setSelectedId(id);
    setReveals(count => count + 1);
  }

  function turnTo(id: string, box: Box) {
    onPage(box.page);
    choose(id);
  }

  function adjustByButton(mark: Mark, adjustment: Adjustment) {
    const box = adjust(mark.id, adjustment);
    if (box) AccessibilityInfo.announceForAccessibility(whereabouts(lookOf(mark).spoken, box));
    if (box?.page !== page) onRefusal(t.noRoom);
  }

  function addStamp() {
    const position = draft.stamps.length;
    const box = edit(current => withStamp(current, page)).stamps[position];
    if (box) turnTo(stampId(position), box);
    else
      onRefusal(position >= LIMITS.stamps ? fieldMessage('too_many_stamps', language) : t.noRoom);
  }

  function removeStamp({ position }: Mark) {
    edit(current => withoutStamp(current, position));
    setSelectedId(undefined);
    onRefusal(undefined);
  }

  return (
    <>
      <MarkChips
        marks={marks}
        lookOf={lookOf}
        selectedId={selectedId}
        page={page}
        onChoose={choose}
        onAddStamp={addStamp}
      />
      <PageStage file={file} page={page} camera={camera}>
        {marksHere.map(mark => (
          <PlacedMark
            key={`${page} ${mark.id}`}
            id={mark.id}
            box={mark.box}
            {...lookOf(mark)}
            resizable={mark.kind === 'signature'}
            selected={mark.id === selectedId}
            pageSize={pageSize}
            fit={camera.stage.fit}
            zoom={camera.zoom}
            view={camera.view}
            pagePan={camera.pan}
            onSelect={setSelectedId}
            onAdjust={adjust}
          />
        ))}
      </PageStage>
      <PageControls
        page={page}
        count={pageCount}
        onPage={onPage}
        zoom={camera.zoom}
        onZoom={camera.zoomOnFocus}
      />
      <View style={styles.tools}>
        {!selected ? (
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.3}>
            {marksHere.length > 0 ? t.hint : t.emptyPageHint}
          </Text>
        ) : focus ? (
          <MarkTools
            kind={selected.kind}
            pageSize={pageSize}
            zoom={camera.zoom}
            onAdjust={adjustment => adjustByButton(selected, adjustment)}
            onRemove={() => removeStamp(selected)}
          />
        ) : (
          <View style={styles.choices}>
            <Button
              compact
              variant="tinted"
              label={t.bringHere}
              onPress={() => adjustByButton(selected, broughtToPage(page))}
              style={styles.choice}
            />
            <Button
              compact
              variant="tinted"
              label={t.showOn(selected.box.page)}
              onPress={() => turnTo(selected.id, selected.box)}
              style={styles.choice}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', gap: gap.sm },
  choice: { flexGrow: 1, flexShrink: 1 },
  // One height whatever it holds, so that the page does not jump under a finger that selects a mark.
  tools: {
    minHeight: size.target,
    justifyContent: 'center',
    marginTop: gap.sm,
    paddingHorizontal: gap.lg
  }
});
