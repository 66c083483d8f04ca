import type { Box } from '@esign/domain';
import type { Member } from '../../../platform/http/caller';
import { sealIdentity } from '../../certificates/signing-identity';
import { InvalidInput } from '../../../platform/http/api-error';
import { newToken } from '../../../platform/keys/tokens';
import type { Services } from '../../../platform/services';
import { withNewFile } from '../../../platform/storage/new-file';
import { newId } from '../../../platform/storage/new-id';
import { transact, type Tx } from '../../../platform/storage/transaction';
import type { Document } from '../document';
import { expireOverdue, loadCurrent } from '../expire-documents';
import { verifyUrl } from '../links';
import { checkRequest } from './check-request';
import { insertDocument } from './insert-document';
import { logRefusal, RefusedFile } from './refused-file';
import { earlierSend, lockSendKey, type SendKey } from './send-keys';
import type { PdfSource } from './tasks/pdf-source';
import { withOutput } from './with-output';

export interface Upload {
  /** The request's JSON, not yet checked. */
  data: unknown;
  /** Asked for only if the send is not a repeat. */
  pdf(): PdfSource | Promise<PdfSource>;
  sendKey?: SendKey;
  /** Runs in the transaction that makes the document. */
  onSent?(tx: Tx): Promise<void>;
}

export async function sendDocument(
  services: Services,
  sender: Member,
  upload: Upload
): Promise<Document> {
  const repeated = upload.sendKey && (await earlierSend(services, upload.sendKey));
  if (repeated) return loadCurrent(services, repeated);
  return withOutput(services, target => sendAnew(services, sender, upload, target));
}

async function sendAnew(services: Services, sender: Member, upload: Upload, target: string) {
  const [id, qrToken] = [newId(), newToken()];
  const url = verifyUrl(services, qrToken);
  const { request, prepared } = await checkAndPrepare(services, sender, upload, {
    target,
    verifyUrl: url
  });
  const { needsQrSeal, layout, state } = prepared;
  const qrSeal = needsQrSeal ? await sealQr(services, state, layout.qr, url) : undefined;

  // What has just expired gives its stamps back first.
  if (request.stamps.length > 0) await expireOverdue(services, sender.companyId);

  const { sendKey } = upload;
  return withNewFile(services, { tempPath: target }, file =>
    transact(services, async tx => {
      if (sendKey) await lockSendKey(tx, sendKey.key);
      const quicker = sendKey && (await earlierSend(tx, sendKey));
      if (quicker) return loadCurrent(tx, quicker);
      await file.keep(tx);
      await upload.onSent?.(tx);
      const sending = { id, qrToken, request, prepared, fileKey: file.key, qrSeal, sendKey };
      return insertDocument(tx, sender, sending);
    })
  );
}

async function checkAndPrepare(
  services: Services,
  sender: Member,
  upload: Upload,
  output: { target: string; verifyUrl: string }
) {
  const { request, layout, problems } = await checkRequest(services, sender.companyId, upload.data);
  const checkOnly = Object.keys(problems).length > 0;
  const prepared = await services.pdfWorkers
    .prepareUpload(await upload.pdf(), { ...output, layout, checkOnly })
    .catch(logRefusal(services))
    .catch((error: unknown) => {
      throw checkOnly && error instanceof RefusedFile
        ? new InvalidInput(problems, error.code)
        : error;
    });
  if ('problems' in prepared) throw new InvalidInput({ ...prepared.problems, ...problems });
  if (!request) throw new InvalidInput(problems);
  return { request, prepared };
}

/** An upload that is already signed keeps its bytes, so its QR is the appearance of a seal. */
async function sealQr(services: Services, pdfState: string, box: Box, url: string) {
  const { appendSignature } = await import('@esign/pades');
  const signer = await sealIdentity(services);
  const appearance = { kind: 'qr', url, box } as const;
  return appendSignature(pdfState, { signer, time: services.clock.now(), appearance });
}
