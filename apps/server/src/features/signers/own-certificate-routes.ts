import { certificateSchema } from '@esign/domain';
import { defineRoute } from '../../platform/http/route';
import { ownCertificate, requestCertificate } from './own-certificate';

export const ownCertificateRoutes = [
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
