import type { Box, DocumentDetail, PageSize } from '@esign/domain';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { latestPictureOf, usePagePicture, usePageText } from '@/api/pages';
import { defineStyles } from '@/components';
import { Picture } from '@/device/Picture';
import { useStrings } from '@/lang';
import { paper } from '@/theme';
import { MarkFace } from './MarkFace';
import { PageCover } from './PageCover';
import { useDrawing } from './use-drawing';
import { useFields } from './use-fields';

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

/** The server's picture of a page, with the fields that are still to be signed laid over it. */
export function DocumentPage(props: DocumentPageProps) {
  const { document, page, frame, waits, thumbnail, marked, onDrawn, children } = props;
  const styles = useStyles();
  const t = useStrings();
  const fields = useFields(document, page, props.size);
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
        <PageCover drawing={drawing} error={download.error} wordless={thumbnail} page={page} />
      )}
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
  marker: { position: 'absolute', left: 0, right: 0, backgroundColor: paper.highlighter }
}));
