import { useEffect } from 'react';
import { pixelsAcross, useBandPicture } from '@/api/pages';
import { files } from '@/device/files';
import { Picture } from '@/device/Picture';
import type { LinesProps } from './DifferenceView';

/** The server's picture of a strip. */
export function DrawnLines({ strip, frame, widest, onDrawn, onFailed }: LinesProps) {
  const { documentId: id, page, y, h } = strip;
  const {
    data: file,
    isError,
    isFetching,
    isPaused
  } = useBandPicture({ id }, { page, y, h, width: pixelsAcross(widest) });
  const hasFailed = !file && (isPaused || (isError && !isFetching));
  useEffect(() => {
    if (hasFailed) onFailed();
  }, [hasFailed, onFailed]);

  return (
    file && (
      <Picture
        file={file}
        style={frame}
        onLoad={onDrawn}
        onError={() => void files.remove(file).then(onFailed)}
      />
    )
  );
}
