import type { Certificate } from '@esign/domain';
import type { Href } from 'expo-router';

export const DESTINATIONS = {
  browse: '/documents',
  sign: '/bulk-sign',
  bulkSign: '/bulk-sign',
  verify: '/certificate',
  follow: '/certificate',
  request: '/certificate',
  renew: '/certificate'
} satisfies Record<string, Href>;

type NextStep = keyof typeof DESTINATIONS;

/** The first thing between this user and a real batch. Offline, the last two may be unknown. */
export function nextStep(signs: boolean, certificate?: Certificate, toSign?: number): NextStep {
  if (!signs) return 'browse';
  if (!certificate) return 'bulkSign';
  const { signer, state } = certificate;
  if (!signer || signer.verification === 'rejected') return 'verify';
  if (signer.verification === 'pending' || state === 'requested') return 'follow';
  if (state !== 'active') return state === 'expired' ? 'renew' : 'request';
  if (toSign === undefined) return 'bulkSign';
  return toSign > 0 ? 'sign' : 'browse';
}
