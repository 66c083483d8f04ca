import { View } from 'react-native';
import { useDownload } from '@/api/downloads';
import { uploadPath } from '@/api/send-document';
import { defineStyles } from '@/components';
import { Picture } from '@/device/Picture';
import { useStrings } from '@/lang';
import { useRoom } from '@/screens/reader/use-room';
import { corner, gap, paper } from '@/theme';
import type { DraftDocument, Parties } from '../drafts/draft';
import { isSeated, signersOf } from '../signer-edits';
import { FixedMark } from './FixedMark';
import { marksOf } from './marks';
import { useMarkLook } from './use-mark-look';

const PICTURE_WIDTH = 1200;
const MARGIN = 0.09;
/** In points: room for a party's heading over its box, and for a name and a title under it. */
const AROUND = { above: 48, below: 52 };

/** A picture of the strip of the page where a document is signed, with its boxes drawn in. */
export function SignatureBlock({ document, draft }: { document: DraftDocument; draft: Parties }) {
  const styles = useStyles();
  const t = useStrings().wizard.placement;
  const { room, onLayout } = useRoom();
  const { uploadId = '', pages } = document.file;
  const signers = signersOf(document, draft);
  const lookOf = useMarkLook(signers);
  const marks = marksOf(document, draft).filter(({ by }) => by !== 'device');
  const firstBoxes = marks.filter(
    ({ kind, ordinal, box }) => kind === 'signature' && ordinal === 1 && box
  );

  // Where the signers are on different pages, the file's own is the one worth checking.
  const page = (firstBoxes.find(({ id }) => !isSeated(draft, id)) ?? firstBoxes[0])?.box?.page ?? 0;
  const size = uploadId ? pages[page - 1] : undefined;
  const boxes = firstBoxes.flatMap(({ box }) => (box?.page === page ? box : []));
  const share = (points: number) => points / (size?.height ?? 1);
  const top = Math.floor(
    Math.max(0, Math.min(...boxes.map(({ y }) => y)) - share(AROUND.above)) * 100
  );
  const foot = Math.ceil(
    Math.min(1, Math.max(...boxes.map(({ y, h }) => y + h)) + share(AROUND.below)) * 100
  );
  const strip = { y: top / 100, h: (foot - top) / 100 };

  const { data: picture } = useDownload(
    `downloads/upload-${uploadId}.${page}.${top}-${foot}`,
    `${uploadPath(uploadId)}/pages/${page}`,
    { params: { width: PICTURE_WIDTH, ...strip }, enabled: size !== undefined }
  );
  if (!size) return null;

  // The margins are cut off, so that the printed names are as large as can be.
  const left = Math.min(
    MARGIN,
    ...marks
      .flatMap(({ box, kind }) =>
        box?.page === page && kind !== 'qr' ? [box.x, 1 - box.x - box.w] : []
      )
      .map(edge => Math.max(0, edge - 0.01))
  );
  const shown = 1 - left * 2;
  const frame = {
    width: room.width / shown,
    height: (room.width / shown) * (size.height / size.width)
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t.blockOnPage(page)}
      aria-busy={!picture}
      onLayout={onLayout}
      style={[styles.strip, { aspectRatio: (size.width * shown) / (size.height * strip.h) }]}
    >
      {picture && (
        <Picture
          file={picture}
          style={{ flex: 1, width: frame.width, marginLeft: -left * frame.width }}
        />
      )}
      {marks.map(mark => {
        const { name, icon, ink, wash } = lookOf(mark);
        const face = { icon, ink, wash, name: icon ? undefined : name };
        return (
          mark.box?.page === page && (
            <FixedMark
              key={mark.id}
              box={{ ...mark.box, x: mark.box.x - left, y: mark.box.y - strip.y }}
              frame={frame}
              {...face}
            />
          )
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(palette => ({
  strip: {
    marginTop: gap.sm,
    overflow: 'hidden',
    borderRadius: corner.small,
    backgroundColor: paper.sheet,
    boxShadow: `0 0 0 1px ${palette.hairline}`
  }
}));
