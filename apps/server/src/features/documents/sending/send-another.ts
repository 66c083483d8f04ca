import type { Box, Language, SentChoices } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import type { Services } from '../../../platform/services';
import { visibleSigners } from '../../signers/find-signer';
import { presentSigner } from '../../signers/present-signer';
import { managedBy } from '../access';
import { openDocument } from '../open-document';
import { readPdf } from '../stored-pdf';
import { qrBoxOf } from './qr-box';

const ownDocument = async (services: Services, member: Member, id: string) =>
  managedBy(member, await openDocument(services, member, id));

/** A document's PDF without its QR and without what was signed here. */
export async function sourceResponse(services: Services, member: Member, id: string) {
  await ownDocument(services, member, id);
  const pdf = await services.pdfWorkers.withoutQr(await readPdf(services, { id, revision: 0 }));
  return new Response(pdf as Uint8Array<ArrayBuffer>, {
    headers: {
      'Content-Type': 'application/pdf',
      'Content-Length': String(pdf.length),
      'Cache-Control': 'no-store'
    }
  });
}

export async function sentChoices(
  services: Services,
  member: Member,
  id: string,
  language: Language
): Promise<SentChoices> {
  const { db } = services;
  const document = await ownDocument(services, member, id);
  const { addedPage } = await db
    .selectFrom('documentFiles')
    .select('addedPage')
    .where('documentId', '=', id)
    .executeTakeFirstOrThrow();
  const copies = await db
    .selectFrom('copyRecipients')
    .select('email')
    .where('documentId', '=', id)
    .orderBy('position')
    .execute();
  const people = await visibleSigners(services, member)
    .where(
      'signers.id',
      'in',
      document.fields.map(field => field.signerId)
    )
    .execute();

  const inSource = (box: Box | null) => (box?.page === addedPage ? null : box);
  return {
    ...document,
    copyRecipients: copies.map(({ email }) => email),
    signers: document.fields.flatMap(({ signerId, box, moreBoxes, initials }) => {
      const person = people.find(signer => signer.id === signerId);
      const marks = { hidden: !box, box: inSource(box), moreBoxes, initials: initials.length > 0 };
      return person ? { ...presentSigner(person, language), ...marks } : [];
    }),
    stamps: document.stamps.map(({ box }) => inSource(box) ?? {}),
    qr: inSource(await qrBoxOf(services, document))
  };
}
