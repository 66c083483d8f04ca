import { biometricRoutes } from '../accounts/biometrics/routes';
import { otpRoutes } from '../accounts/otp/routes';
import { accountRoutes } from '../accounts/routes';
import { certificateRoutes } from '../certificates/routes';
import { companyRoutes } from '../companies/routes';
import { documentRoutes } from '../documents/routes';
import { signerRoutes } from '../signers/routes';
import { signingRoutes } from '../signing/routes';
import { stampRoutes } from '../stamps/routes';
import type { Route } from './route';
import { healthRoute, openApiRoute } from './service-routes';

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
  ...signingRoutes,
  ...documentRoutes,
  ...stampRoutes
];
