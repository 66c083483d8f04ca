import {
  FIELD_STATE_NAMES,
  isOpen,
  squareBox,
  type Box,
  type DocumentDetail,
  type PageSize
} from '@esign/domain';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { latestPictureOf, usePagePicture, usePageText } from '@/api/pages';
import { Button, defineStyles, Icon, Text } from '@/components';
import { Picture } from '@/device/Picture';
import { useFailureText, useFormat, useLanguage, useStrings } from '@/lang';
import { gap, paper, signerColour } from '@/theme';
import { MarkFace } from './MarkFace';
import { useDrawing, type Drawing } from './use-drawing';

/** Some lines of a page, across its whole width. */
export type Passage = Pick<Box, 'page' | 'y' | 'h'>;

interface DocumentPageProps {
  document: DocumentDetail;
  page: number;
  size: PageSize;
  frame: PageSize;
  /** Holds its download back. What is on the device shows all the same. */
  waits?: boolean;
  /** A small picture inside a button, which has no words and no Retry of its own. */
  thumbnail?: boolean;
  marked?: Passage;
  onDrawn?: () => void;
  /** Lies between the picture and the fields. */
  children?: ReactNode;
}

interface Field extends Omit<ComponentProps<typeof MarkFace>, 'width' | 'height'> {
  box: Box;
  /** It is part of the PDF by now, and not only a promise of where it will go. */
  inFile: boolean;
}

function useFields({ document, page, size }: DocumentPageProps): Field[] {
  const { reader } = useStrings();
  const states = FIELD_STATE_NAMES[useLanguage()];
  const format = useFormat();
  const open = isOpen(document.status);
  const onPaper = { wash: paper.sheet, inFile: true };

  const signatures = document.signatures.flatMap(
    ({ box, moreBoxes, initials, fullName, state, signedAt, isMine }, position): Field[] => {
      const isMyTurn = open && isMine && state === 'ready';
      const standing = open || state === 'rejected' ? states[state] : reader.notSigned;
      const look = signedAt
        ? { ...onPaper, note: `${states.signed} ${format.dateTime(signedAt)}` }
        : { inFile: false, dashed: !isMyTurn, note: isMyTurn ? reader.signHere : standing };
      return [...(box ? [box] : []), ...moreBoxes, ...initials]
        .filter(place => place.page === page)
        .map(place => ({ box: place, name: fullName, ...signerColour(position), ...look }));
    }
  );

  const stamps = document.stamps
    .filter(stamp => stamp.page === page)
    .map((stamp): Field => ({
      box: squareBox('stamp', stamp, size),
      icon: 'ribbon-outline',
      name: reader.stamp,
      ink: paper.stamp,
      ...(stamp.state === 'affixed'
        ? onPaper
        : { wash: paper.stampWash, inFile: false, dashed: true })
    }));

  return [...signatures, ...stamps];
}

/** The server's picture of a page, with the fields that are still to be signed laid over it. */
export function DocumentPage(props: DocumentPageProps) {
  const { document, page, frame, waits, thumbnail, marked, onDrawn, children } = props;
  const styles = useStyles();
  const t = useStrings();
  const fields = useFields(props);
  const download = usePagePicture(document, page, !waits);
  // Someone else's signature must not take the page away, least of all from a reader who is offline.
  const kept = download.data ? undefined : latestPictureOf(document.id, page);
  const isBehind = kept !== undefined && kept.revision < document.revision;
  const drawing = useDrawing(download, kept?.file);
  const isDrawn = drawing.state === 'drawn';
  const { data: text } = usePageText(document.id, page, isDrawn && !thumbnail);

  useEffect(() => {
    if (isDrawn) onDrawn?.();
  }, [isDrawn, onDrawn]);

  const spoken = new Set([
    t.reader.pageOf(page, document.pageCount),
    ...fields.map(({ name, note }) => (note ? `${name}: ${note}` : name)),
    ...(text ? [text] : [])
  ]);

  return (
    <View
      testID={`page-${page}`}
      aria-busy={drawing.state === 'coming'}
      style={[styles.sheet, frame]}
    >
      <View accessible role="img" aria-label={[...spoken].join('. ')} style={styles.face}>
        {drawing.picture && <Picture {...drawing.picture} style={frame} />}
        {isDrawn && children}
        {fields.map(({ box, inFile, ...face }, index) => {
          if (inFile && !isBehind) return null;
          const area = { width: box.w * frame.width, height: box.h * frame.height };
          const corner = { left: box.x * frame.width, top: box.y * frame.height };
          return (
            <View key={index} style={[styles.field, corner, area]}>
              <MarkFace {...face} {...area} />
            </View>
          );
        })}
        {marked && (
          <View
            testID="marked-lines"
            style={[
              styles.marker,
              { top: marked.y * frame.height - 2, height: marked.h * frame.height + 4 }
            ]}
          />
        )}
      </View>
      {!isDrawn && (
        <Cover drawing={drawing} error={download.error} wordless={thumbnail} page={page} />
      )}
    </View>
  );
}

function Cover(props: { drawing: Drawing; error: unknown; wordless?: boolean; page: number }) {
  const {
    drawing: { state, retry },
    error,
    wordless,
    page
  } = props;
  const styles = useStyles();
  const t = useStrings().reader;
  const explain = useFailureText();
  const failure = error ? `${t.pageFailed} ${explain(error)}` : t.pageFailed;
  return (
    <View style={styles.cover}>
      <View style={styles.news}>
        {state === 'coming' ? (
          <ActivityIndicator aria-hidden color={paper.inkMuted} />
        ) : (
          <Icon
            name={state === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
            size={32}
            color={paper.inkMuted}
          />
        )}
        {state !== 'coming' && !wordless && (
          <Text variant="caption" centered style={styles.reason}>
            {state === 'offline' ? t.pageOffline : failure}
          </Text>
        )}
        {state === 'failed' && !wordless && (
          <Button
            compact
            icon="refresh"
            label={t.retry}
            spokenLabel={t.retryPage(page)}
            onPress={() => void retry()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  sheet: {
    backgroundColor: paper.sheet,
    boxShadow: `0 0 0 0.5px ${palette.hairline}, ${palette.lift}`
  },
  face: { flex: 1 },
  field: { position: 'absolute' },
  marker: { position: 'absolute', left: 0, right: 0, backgroundColor: paper.highlighter },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: paper.sheet },
  // Near the top, since the middle of a page may lie below a small screen.
  news: {
    flex: 1,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.md,
    padding: gap.lg
  },
  reason: { maxWidth: 280, color: paper.inkMuted }
}));
