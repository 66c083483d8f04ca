import { declareCompromised } from '../../features/certificates/revocation';
import type { Services } from '../../platform/services';
import { readSettings } from '../../platform/settings/settings';
import { requireExistingData } from '../../platform/storage/open-data';
import { closeServices, openServices } from '../open-services';

export async function certificateCompromised(typedSerial: string, typedSince?: string) {
  const settings = readSettings(process.env, 'live');
  requireExistingData(settings);
  const services = await openServices(settings);
  try {
    const { serial, since } = await declareCompromised(services, typedSerial, typedSince);
    console.log(`The key of certificate ${serial} is destroyed, and /api/v1/ca.crl now lists it.`);
    console.log(`It counts as compromised since ${since}. What it signed before stays valid.`);
    const doubtful = await signedSince(services, serial, since);
    if (doubtful.length === 0) return;
    console.log(
      'It has signed these since. Their files may not show it, so tell those who hold them:'
    );
    for (const { at, id, title } of doubtful)
      console.log(`  ${at}  ${id}  ${JSON.stringify(title)}`);
  } finally {
    await closeServices(services);
  }
}

function signedSince({ db }: Services, serial: string, since: string) {
  return db
    .selectFrom('auditEvents')
    .innerJoin('documents', 'documents.id', 'auditEvents.documentId')
    .select(['at', 'documents.id', 'title'])
    .where('certificateSerial', '=', serial)
    .where('at', '>=', since)
    .orderBy('at')
    .execute();
}
