import type { DocumentDetail } from '@esign/domain';
import { useSyncExternalStore } from 'react';
import { pixelsAcross, useBandPicture, type Band } from '@/api/pages';
import { Picture } from '@/device/Picture';
import { clamp, offsetOf, type PageRow } from './page-fit';
import type { BookmarkStore } from './use-bookmark';

const BAND_PIXELS = 800;

interface SharpBandsProps {
  document: DocumentDetail;
  row: PageRow;
  rows: readonly PageRow[];
  bookmark: BookmarkStore;
  viewHeight: number;
}

/**
 * Lies over a zoomed page, with the part in view drawn again at the screen's own resolution. As one
 * picture, such a page would be more than Android can draw.
 */
export function SharpBands({ document, row, rows, bookmark, viewHeight }: SharpBandsProps) {
  const { page, frame } = row;
  const width = pixelsAcross(frame.width);
  const count = Math.ceil((width * frame.height) / frame.width / BAND_PIXELS);
  const height = frame.height / count;
  const bandsAbove = (below: number) =>
    clamp((offsetOf(rows, bookmark.get()) + below - row.offset) / height, 0, count);
  const first = useSyncExternalStore(bookmark.subscribe, () => Math.floor(bandsAbove(-height / 4)));
  const end = useSyncExternalStore(bookmark.subscribe, () =>
    Math.ceil(bandsAbove(viewHeight + height / 2))
  );

  return Array.from({ length: end - first }, (_, index) => first + index).map(place => (
    <SharpBand
      key={`${width} ${place}`}
      document={document}
      band={{ page, width, y: place / count, h: 1 / count }}
      top={place * height}
      height={height}
    />
  ));
}

function SharpBand(props: { document: DocumentDetail; band: Band; top: number; height: number }) {
  const { document, band, ...place } = props;
  const { data: file } = useBandPicture(document, band);
  return (
    file && <Picture file={file} style={{ position: 'absolute', left: 0, right: 0, ...place }} />
  );
}
