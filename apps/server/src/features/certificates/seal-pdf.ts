import type { Services } from '../../platform/services';
import { sealIdentity } from './signing-identity';

/** Gives a small PDF of our own making the platform's hidden seal, as PAdES B-LTA. */
export async function sealPdf(services: Services, pdf: Uint8Array): Promise<Buffer> {
  const { appendArchiveTimestamp, appendSignature, rebuildState } = await import('@esign/pades');
  const signer = await sealIdentity(services);
  const sealed = await appendSignature(await rebuildState(pdf, []), {
    signer,
    time: services.clock.now(),
    appearance: { kind: 'seal' }
  });
  const archived = await appendArchiveTimestamp(sealed.state, signer.authority);
  return Buffer.concat([pdf, sealed.bytes, archived.bytes]);
}
