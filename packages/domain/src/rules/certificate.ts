import type { Certificate } from '../wire/signers';

const RENEWAL_WINDOW_DAYS = 30;
const RENEWAL_WINDOW = RENEWAL_WINDOW_DAYS * 24 * 60 * 60 * 1000;

export function isDueForRenewal(validTo: string, now: Date): boolean {
  return Date.parse(validTo) - now.getTime() <= RENEWAL_WINDOW;
}

/** What the holder can do next, or undefined when there is nothing to do but wait or sign. */
export function nextCertificateStep(
  { state, validTo, signer }: Certificate,
  now: Date
): 'verify' | 'request' | 'renew' | undefined {
  if (!signer || signer.verification === 'rejected' || signer.awaiting === 'signer')
    return 'verify';
  if (state === 'none' || state === 'revoked') return 'request';
  if (state === 'expired') return 'renew';
  return validTo !== null && isDueForRenewal(validTo, now) ? 'renew' : undefined;
}
