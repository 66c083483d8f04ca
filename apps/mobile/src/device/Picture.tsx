import { Image, type ImageProps } from 'expo-image';
import type { FileKey } from '@/types/files';
import { fileUri } from './files';

type PictureProps = Pick<ImageProps, 'style' | 'onLoad' | 'onError'> & { file: FileKey };

/** A downloaded picture, stretched over its frame. No copy is cached, so none outlives a sign-out. */
export function Picture({ file, ...image }: PictureProps) {
  return (
    <Image
      aria-hidden
      alt=""
      source={{ uri: fileUri(file) }}
      contentFit="fill"
      cachePolicy="none"
      draggable={false}
      loading="eager"
      {...image}
    />
  );
}
