import { sealIdentity } from '../certificates/signing-identity';
import type { StampIssuer } from './stamp-issuer';

/** The built-in stamp: the platform's own seal. It says on its face that it is no e-Meterai. */
export const platformStampIssuer: StampIssuer = {
  async affix(services, { stampId, box, timeZone, pdfState }) {
    const { appendSignature } = await import('@esign/pades');
    // Derived from the stamp's id, so that every attempt at one stamp gives the same serial.
    const digits = services.vault.fingerprint('stamp-serial', stampId).slice(0, 16).toUpperCase();
    const serial = `PS-${digits}`;
    const signer = await sealIdentity(services);
    const time = services.clock.now();
    const appearance = { kind: 'stamp', serial, timeZone, box } as const;
    return {
      serial,
      time,
      revision: await appendSignature(pdfState, { signer, time, appearance })
    };
  }
};
