import type { Box } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import { sealIdentity } from '../../certificates/signing-identity';
import { ApiError, InvalidInput } from '../../../platform/http/api-error';
import { newToken } from '../../../platform/keys/tokens';
import type { Services } from '../../../platform/services';
import { withNewFile } from '../../../platform/storage/new-file';
import { newId } from '../../../platform/storage/new-id';
import { transact } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import { expireOverdue, loadCurrent } from '../expire-documents';
import { verifyUrl } from '../links';
import { checkRequest } from './check-request';
import { insertDocument } from './insert-document';
import { earlierSend, lockSendKey, type SendKey } from './send-keys';

export interface Upload {
  /** The request's JSON, not yet checked. */
  data: unknown;
  /** The PDF, at one of the file store's temporary paths. */
  path: string;
  sendKey?: SendKey;
}

export async function sendDocument(
  services: Services,
  sender: Member,
  { data, path, sendKey }: Upload
): Promise<Document> {
  const repeated = sendKey && (await earlierSend(services, sendKey));
  if (repeated) return loadCurrent(services, repeated);

  const [id, qrToken] = [newId(), newToken()];
  const url = verifyUrl(services, qrToken);
  const { request, prepared } = await checkAndPrepare(services, sender, { data, path }, url);
  const { qrSealBox, state } = prepared;
  const qrSeal = qrSealBox ? await sealQr(services, state, qrSealBox, url) : undefined;

  // What has just expired gives its stamps back first.
  if (request.stamps.length > 0) await expireOverdue(services, sender.companyId);

  return withNewFile(services, { tempPath: path }, file =>
    transact(services, async tx => {
      if (sendKey) await lockSendKey(tx, sendKey.key);
      const quicker = sendKey && (await earlierSend(tx, sendKey));
      if (quicker) return loadCurrent(tx, quicker);
      await file.keep(tx);
      const sending = { id, qrToken, request, prepared, fileKey: file.key, qrSeal, sendKey };
      return insertDocument(tx, sender, sending);
    })
  );
}

async function checkAndPrepare(services: Services, sender: Member, upload: Upload, url: string) {
  const { request, layout, problems } = await checkRequest(services, sender.companyId, upload.data);
  const checkOnly = Object.keys(problems).length > 0;
  const prepared = await services.pdfWorkers.prepareUpload({
    path: upload.path,
    layout,
    verifyUrl: url,
    checkOnly
  });
  if (prepared.ok && request) return { request, prepared };

  if ('code' in prepared) {
    services.log.info({ code: prepared.code, detail: prepared.detail }, 'refused a PDF');
    throw checkOnly ? new InvalidInput(problems, prepared.code) : new ApiError(prepared.code);
  }
  throw new InvalidInput({ ...(prepared.ok ? {} : prepared.problems), ...problems });
}

/** An upload that is already signed keeps its bytes, so its QR is the appearance of a seal. */
async function sealQr(services: Services, pdfState: string, box: Box, url: string) {
  const { appendSignature } = await import('@esign/pades');
  const signer = await sealIdentity(services);
  const appearance = { kind: 'qr', url, box } as const;
  return appendSignature(pdfState, { signer, time: services.clock.now(), appearance });
}
