import type { PictureRequest } from '@esign/pages';
import { ApiError } from '../../platform/http/api-error';
import type { Services } from '../../platform/services';
import { productOf, type PagedFile } from './paged-file';

function existingPage({ pages }: PagedFile, asked: number | string): number {
  const page = Number(asked);
  if (!pages[page - 1]) throw new ApiError('not_found');
  return page;
}

export async function pictureResponse(
  services: Services,
  file: PagedFile,
  asked: number | string,
  { width, x, y, w, h }: PictureRequest
): Promise<Response> {
  const page = existingPage(file, asked);
  const request = { width, x, y, w, h };
  const { type, bytes } = await productOf(
    services,
    file,
    ['picture', page, request],
    (tasks, source) => tasks.picture(source, page, request)
  );
  return new Response(bytes as Uint8Array<ArrayBuffer>, {
    headers: { 'Content-Type': type, 'Content-Length': String(bytes.length) }
  });
}

export async function textOfPage(
  services: Services,
  file: PagedFile,
  asked: number | string
): Promise<string> {
  const page = existingPage(file, asked);
  const { bytes } = await productOf(services, file, ['text', page], (tasks, source) =>
    tasks.text(source, page)
  );
  return new TextDecoder().decode(bytes);
}
