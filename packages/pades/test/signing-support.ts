import { squareBox } from '@esign/domain';
import type { Box, PageSize } from '@esign/domain';
import { appendSignature, preparePdf } from '../src';
import type { Appearance } from '../src';
import { testAuthority } from '../src/testing';

export const VERIFY_URL = 'https://sign.example.com/verify/Zk3vQ9xT1mB7pLw2Rc8HdA';
export const NAMES = ['José Dvořák', 'Nguyễn Thị Hoa', 'Sukarno'];
export const SERIAL = 'ESB-2027-7K4M-92QD';
export const timeZone = 'Asia/Jakarta';

export const authority = await testAuthority();
export const signers = await Promise.all(NAMES.map(name => authority.issue(name)));
export const seal = await authority.issue('Platform seal');

/** The QR and one box on the first page; another box and the stamp on the last. */
export function layoutFor(pages: PageSize[]) {
  const page = pages.length;
  return {
    qr: squareBox('qr', { page: 1, x: 0.72, y: 0.72 }, pages[0]),
    first: { page: 1, x: 0.05, y: 0.6, w: 0.3, h: 0.08 },
    second: { page, x: 0.4, y: 0.6, w: 0.3, h: 0.08 },
    stamp: squareBox('stamp', { page, x: 0.05, y: 0.72 }, pages[page - 1])
  } satisfies Record<string, Box>;
}

export const prepare = (upload: Uint8Array) =>
  preparePdf(upload, ({ pages }) => ({
    qr: { box: layoutFor(pages).qr, url: VERIFY_URL },
    pages: [1, pages.length]
  }));

export async function prepareAccepted(upload: Uint8Array) {
  const prepared = await prepare(upload);
  if (!prepared.ok) throw new Error(`Refused as ${prepared.code}: ${prepared.detail}`);
  return prepared;
}

/** Two visible signers, a hidden one and a stamp. `files` holds the whole file after each step. */
export async function signFully(upload: Uint8Array, time = new Date()) {
  const prepared = await prepareAccepted(upload);
  const layout = layoutFor(prepared.inspection.pages);
  let { state, sha256, bytes } = prepared;
  const append = async (signer: typeof seal, appearance: Appearance) => {
    const revision = await appendSignature(state, { signer, time, appearance });
    ({ state, sha256 } = revision);
    return (bytes = Buffer.concat([bytes, revision.bytes]));
  };
  const files = {
    qr: prepared.needsQrSeal
      ? await append(seal, { kind: 'qr', url: VERIFY_URL, box: layout.qr })
      : bytes,
    first: await append(signers[0], {
      kind: 'person',
      name: NAMES[0],
      timeZone,
      box: layout.first
    }),
    second: await append(signers[1], {
      kind: 'person',
      name: NAMES[1],
      timeZone,
      box: layout.second
    }),
    hidden: await append(signers[2], { kind: 'hidden', name: NAMES[2] }),
    stamp: await append(seal, { kind: 'stamp', serial: SERIAL, timeZone, box: layout.stamp })
  };
  return { prepared, layout, files, bytes, state, sha256 };
}
