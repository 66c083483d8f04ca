import { X509Certificate } from 'node:crypto';
import type { PdfAuthority } from '../types';
import { parseState } from './state';
import type { SigningState } from './state';

/** The certificates of the signatures that have no timestamp, and are under the authority's root. */
export function untimedCertificates(state: SigningState, { timestampKey }: PdfAuthority) {
  const root = Buffer.from(timestampKey.certificates.at(-1) ?? []).toString('base64');
  const ours = state.untimedSignatures.filter(chain => chain.includes(root));
  return ours.flat().map(certificate => Buffer.from(certificate, 'base64'));
}

/** When the first of those runs out, after which a timestamp comes too late. Infinity with none. */
export function untimedUntil(state: string, authority: PdfAuthority): number {
  const certificates = untimedCertificates(parseState(state), authority);
  return Math.min(...certificates.map(der => Date.parse(new X509Certificate(der).validTo)));
}
