// What the tests need from plain Node, outside React Native's sandbox.
import { drawPaper } from '../../../server/src/start/demo/draw-paper';
import { PAPERS } from '../../../server/src/start/demo/papers';

export {
  contractPdf,
  crowdedPdf,
  signedPdf,
  plainPdf,
  encryptedPdf,
  landscapePdf,
  mixedSizesPdf
} from '@esign/pades/testing';
export { codeIn, linkIn } from '../../../server/test/support/api-client';
export { openServer } from '../../../server/test/support/in-process';
export { SEED_PASSWORD } from '../../../server/src/start/seeding';

type Part = [name: string, value: string | { bytes: Uint8Array; name?: string; type?: string }];

/** Node's own FormData, which the server can read and the sandbox does not have. */
export function multipart(parts: Part[]) {
  const form = new FormData();
  for (const [name, value] of parts) {
    if (typeof value === 'string') form.append(name, value);
    else
      form.append(
        name,
        new Blob([Buffer.from(value.bytes)], { type: value.type }),
        value.name ?? name
      );
  }
  return form;
}

export const request = (url: string, init: RequestInit) => new Request(url, init);

/** The demo document whose title ends with this. */
export async function demoPdf(ending: string) {
  const paper = PAPERS.find(({ title }) => title.endsWith(ending));
  return (await drawPaper(paper, 'Dewi Lestari', new Date())).pdf;
}
