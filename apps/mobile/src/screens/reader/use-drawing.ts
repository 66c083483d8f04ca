import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { files } from '@/device/files';
import type { FileKey } from '@/types/files';

export type Drawing = ReturnType<typeof useDrawing>;

/** Follows a picture from its download until it is on screen. `file` may stand in for it meanwhile. */
export function useDrawing(download: UseQueryResult<FileKey>, file = download.data) {
  const [isDrawn, setIsDrawn] = useState(false);
  const [unreadable, setUnreadable] = useState<FileKey>();
  const shown = file === unreadable ? undefined : file;

  function state() {
    if (shown) return isDrawn ? 'drawn' : 'coming';
    if (download.isPaused) return 'offline';
    return (download.error || unreadable) && !download.isFetching ? 'failed' : 'coming';
  }

  return {
    state: state(),
    /** The props of its `Picture`, once there is a file to show. */
    picture: shown && {
      file: shown,
      onLoad: () => setIsDrawn(true),
      onError: () => {
        setIsDrawn(false);
        setUnreadable(shown);
      }
    },
    retry: async () => {
      if (unreadable) await files.remove(unreadable);
      if ((await download.refetch()).isSuccess) setUnreadable(undefined);
    }
  } as const;
}
