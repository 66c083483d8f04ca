import { declareCompromised } from '../../features/certificates/revocation';
import { closeServices, openServices } from '../open-services';
import { readSettings } from '../../platform/settings/settings';

export async function certificateCompromised(typedSerial: string): Promise<void> {
  const services = await openServices(readSettings(process.env, 'live'));
  const serial = await declareCompromised(services, typedSerial);
  await closeServices(services);
  console.log(`The key of certificate ${serial} is destroyed, and /api/v1/ca.crl now lists it.`);
}
