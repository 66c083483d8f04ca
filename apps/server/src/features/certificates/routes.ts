import { defineRoute } from '../../platform/http/route';
import { rootCertificatePem } from './authority';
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
  })
];
