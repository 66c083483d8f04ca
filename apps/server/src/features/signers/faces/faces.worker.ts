import type { SignerPhoto } from '@esign/domain';
import { readFile } from 'node:fs/promises';
import type { PhotoVerdict } from '../photo-check';
import { comparePhotos } from './compare-photos';
import { decodePhoto, encodePhoto } from './decode-photo';
import { openModels } from './models';

const models = openModels(new URL('./faces/', import.meta.url));

async function check(paths: Record<SignerPhoto, string>): Promise<PhotoVerdict> {
  const idPhoto = await decodePhoto(await readFile(paths.idPhoto));
  const selfie = await decodePhoto(await readFile(paths.selfie));
  if (typeof idPhoto === 'string' || typeof selfie === 'string') {
    const problems = {
      ...(typeof idPhoto === 'string' && { idPhoto }),
      ...(typeof selfie === 'string' && { selfie })
    };
    return { usable: false, problems };
  }
  const { rejectCode, angles } = await comparePhotos(models, idPhoto, selfie);
  const photos = {
    idPhoto: await encodePhoto(idPhoto, angles.idPhoto),
    selfie: await encodePhoto(selfie, angles.selfie)
  };
  return { usable: true, rejectCode, photos };
}

// A failure ends this process, which fails that one check. The next starts afresh.
process.on('message', async (paths: Record<SignerPhoto, string>) => {
  process.send?.(await check(paths));
});

// Ctrl-C reaches the whole process group, and the server finishes its requests before it stops.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
