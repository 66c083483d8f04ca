import { certificateSchema } from '@esign/domain';
import { defineRoute } from '../http/route';
import { rootCertificatePem } from './authority';
import { ownCertificate, requestCertificate } from './own-certificate';
import { currentCrl } from './revocation';

const PEM = 'application/x-pem-file';
const CRL = 'application/pkix-crl';

export const certificateRoutes = [
  defineRoute({
    method: 'get',
    path: '/ca.pem',
    summary: "The installation's root certificate, for a PDF reader to trust",
    access: 'public',
    produces: PEM,
    handle: async ({ services }) =>
      new Response(await rootCertificatePem(services), { headers: { 'content-type': PEM } })
  }),
  defineRoute({
    method: 'get',
    path: '/ca.crl',
    summary: 'The certificates whose keys the operator has declared compromised',
    access: 'public',
    rateLimit: 'public',
    produces: CRL,
    handle: async ({ services }) =>
      new Response(await currentCrl(services), { headers: { 'content-type': CRL } })
  }),
  defineRoute({
    method: 'get',
    path: '/certificate',
    summary: "Show the caller's certificate and signer record in this company",
    access: 'member',
    response: certificateSchema,
    handle: ({ services, caller, language }) => ownCertificate(services, caller, language)
  }),
  defineRoute({
    method: 'post',
    path: '/certificate/request',
    summary: 'Request a certificate, or renew one that has 30 days or fewer left',
    access: 'sign',
    response: certificateSchema,
    errors: ['signer_not_verified'],
    async handle({ services, caller, language }) {
      await requestCertificate(services, caller);
      return ownCertificate(services, caller, language);
    }
  })
];
