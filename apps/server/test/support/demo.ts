import { systemClock } from '../../src/platform/clock';
import { documentRequest, samplePdf, type SeededDocument } from '../../src/start/document-seeding';
import type { Api, Client } from './api-client';
import { formOf } from './forms';

/** The demo's sender, with a way to make the body of a document for both demo signers. */
export async function demoSender(server: Client) {
  const sender = await server.signIn('sender@demo.test');
  const signers: { id: string; email: string }[] = (await sender.get('/signers')).body.items;
  const signerIds = signers.sort((a, b) => a.email.localeCompare(b.email)).map(({ id }) => id);
  async function upload(file?: Uint8Array, document: SeededDocument = {}) {
    const data = JSON.stringify(documentRequest(systemClock, { signerIds, ...document }));
    return formOf({ data, file: file ?? (await samplePdf()) });
  }
  return { sender, upload };
}

export const signWithCode = async (signer: Api, id: string) =>
  signer.post(`/documents/${id}/sign`, { proof: await signer.proof([id]) });
