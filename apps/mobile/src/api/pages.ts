import { PICTURE, type DocumentDetail, type PageText } from '@esign/domain';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { files } from '@/device/files';
import { size } from '@/theme';
import type { FileKey } from '@/types/files';
import { download, fromDeviceFirst, useDownload } from './downloads';
import { useCompanyQuery } from './queries';

/** Widths go up in steps, so that phones of many sizes share the server's cached pictures. */
const WIDTH_STEP = 100;

type Revision = Pick<DocumentDetail, 'id' | 'revision'>;

/** A band across a page, whose whole width is `width` pixels. */
export interface Band {
  page: number;
  width: number;
  y: number;
  h: number;
}

const pathOf = (id: string, page: number) => `/documents/${encodeURIComponent(id)}/pages/${page}`;
const keyOf = (id: string, page: number, name: string): FileKey =>
  `downloads/${id}/${page}/${name}`;

/** Small print needs two pixels to a point, also on a screen that has only one. */
export function pixelsAcross(points: number) {
  const pixels = points * Math.max(2, PixelRatio.get());
  return Math.min(PICTURE.mostWidth, Math.ceil(pixels / WIDTH_STEP) * WIDTH_STEP);
}

/** The pictures of a page that are on the device, the newest first. */
function picturesOf(id: string, page: number) {
  const start = keyOf(id, page, 'revision-');
  return files
    .list(start)
    .map(file => ({ file, revision: Number.parseInt(file.slice(start.length), 10) }))
    .sort((a, b) => b.revision - a.revision);
}

export const latestPictureOf = (id: string, page: number) => picturesOf(id, page).at(0);

/** A page as it stands, as wide as the screen. Each revision is downloaded once. */
export function usePagePicture({ id, revision }: Revision, page: number, enabled: boolean) {
  const width = pixelsAcross(Math.min(useWindowDimensions().width, size.column));
  const key = keyOf(id, page, `revision-${revision}.picture`);
  return useCompanyQuery(
    ['download', key],
    async signal => {
      // Opening the document has put the view on its timeline already.
      await download(key, pathOf(id, page), { params: { width, ahead: true }, signal });
      const outdated = picturesOf(id, page).filter(kept => kept.revision < revision);
      for (const { file } of outdated) await files.remove(file);
      return key;
    },
    { ...fromDeviceFirst, enabled }
  );
}

export function useBandPicture(
  { id, revision }: Pick<Revision, 'id'> & Partial<Revision>,
  { page, ...params }: Band
) {
  const name = ['band', revision, params.width, params.y, params.h].join('-');
  return useDownload(keyOf(id, page, `${name}.picture`), pathOf(id, page), { params });
}

export function usePageText(id: string, page: number, enabled: boolean) {
  const key = keyOf(id, page, 'text.json');
  return useCompanyQuery(
    ['download', key],
    async signal => {
      await download(key, `${pathOf(id, page)}/text`, { signal });
      return (JSON.parse(await files.readText(key)) as PageText).text;
    },
    { ...fromDeviceFirst, enabled }
  );
}
