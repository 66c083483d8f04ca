import { SIGNER_PHOTOS } from '@esign/domain';
import { locatePdf, matchesItsHash } from '../../features/documents/stored-pdf';
import { readPhoto } from '../../features/signers/personal-data';
import type { Services } from '../../platform/services';
import { storedPath } from '../../platform/storage/file-store';

type Data = Pick<Services, 'db' | 'files' | 'vault'>;

async function describe({ files }: Data, key: string, what: string) {
  const fault = (await files.size(key)) === undefined ? 'is missing' : 'does not match its hash';
  return `${storedPath('files', key)} ${fault}: ${what}`;
}

/** Reads every document and photo, and gives a line for each that is not as it was stored. */
export async function findDamagedFiles(data: Data): Promise<string[]> {
  const lines: string[] = [];
  const documents = await data.db
    .selectFrom('documents')
    .select(['id', 'revision', 'title'])
    .orderBy('number')
    .execute();
  for (const document of documents) {
    const pdf = await locatePdf(data, document);
    if (await matchesItsHash(data, pdf)) continue;
    lines.push(
      await describe(
        data,
        pdf.fileKey,
        `document ${document.id}, ${JSON.stringify(document.title)}`
      )
    );
  }

  for (const signer of await data.db.selectFrom('signers').selectAll().execute()) {
    for (const photo of SIGNER_PHOTOS) {
      // A photo's encryption is authenticated, so a damaged one does not open.
      await readPhoto(data, signer, photo).catch(async () =>
        lines.push(
          await describe(data, signer[`${photo}Key`] ?? '', `${photo} of signer ${signer.id}`)
        )
      );
    }
  }
  return lines;
}
