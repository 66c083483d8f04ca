import { evidenceRoutes } from '../features/evidence/routes';
import { pageRoutes } from '../features/pages/routes';
import { biometricRoutes } from '../features/accounts/biometrics/routes';
import { otpRoutes } from '../features/accounts/otp/routes';
import { accountRoutes } from '../features/accounts/routes';
import { certificateRoutes } from '../features/certificates/routes';
import { companyRoutes } from '../features/companies/routes';
import { documentRoutes } from '../features/documents/routes';
import { ownCertificateRoutes } from '../features/signers/own-certificate-routes';
import { signerRoutes } from '../features/signers/routes';
import { signingRoutes } from '../features/signing/routes';
import { stampRoutes } from '../features/stamps/routes';
import type { Route } from '../platform/http/route';
import { healthRoute, openApiRoute } from '../platform/http/service-routes';

/** Matched in order, so a fixed path goes before one with a parameter in its place. */
export const routeList: Route[] = [
  healthRoute,
  openApiRoute(() => routeList),
  ...accountRoutes,
  ...otpRoutes,
  ...biometricRoutes,
  ...companyRoutes,
  ...signerRoutes,
  ...certificateRoutes,
  ...ownCertificateRoutes,
  ...signingRoutes,
  ...pageRoutes,
  ...evidenceRoutes,
  ...documentRoutes,
  ...stampRoutes
];
