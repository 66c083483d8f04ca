import type { SignerPhoto } from '@esign/domain';
import { useEffect, useState } from 'react';
import { cameraPhotos } from '@/device/camera-photos';

export type TakenPhotos = Partial<Record<SignerPhoto, string>>;

function useDiscardedAfterwards(uri: string | undefined) {
  useEffect(() => (uri ? () => cameraPhotos.discard(uri) : undefined), [uri]);
}

/** The form's photos. Each leaves the device once it is replaced or cleared, or the form closes. */
export function usePhotos() {
  const [photos, setPhotos] = useState<TakenPhotos>({});
  useDiscardedAfterwards(photos.idPhoto);
  useDiscardedAfterwards(photos.selfie);
  return [photos, setPhotos] as const;
}
