import { checkListings, rebuildListings } from '../../features/documents/listing/check-listings';
import { OperatorError } from '../../platform/operator-error';
import { readSettings } from '../../platform/settings/settings';
import { requireExistingData } from '../../platform/storage/open-data';
import { closeServices, openServices } from '../open-services';
import { findDamagedFiles } from './damaged-files';

export async function check({ rebuild }: { rebuild?: boolean }): Promise<void> {
  const settings = readSettings(process.env, 'live');
  requireExistingData(settings);
  const services = await openServices(settings);
  const faults = await findDamagedFiles(services);
  if (faults.length > 0)
    faults.push(`To mend a file, put it back in ${settings.dataDir} from a backup.`);

  if (rebuild)
    for (const fault of await rebuildListings(services)) console.log(`Rebuilt: ${fault}`);
  const miscounts = await checkListings(services);
  if (miscounts.length > 0)
    faults.push(...miscounts, 'To mend the lists and counts, run "esign check --rebuild".');

  await closeServices(services);
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  console.log('Every stored file matches its hash, and the kept counts match the documents.');
}
