import { OperatorError } from '../../platform/operator-error';
import { readSettings } from '../../platform/settings/settings';
import { requireExistingData } from '../../platform/storage/open-data';
import { closeServices, openServices } from '../open-services';
import { findDamagedFiles } from './damaged-files';

export async function check(): Promise<void> {
  const settings = readSettings(process.env, 'live');
  requireExistingData(settings);
  const services = await openServices(settings);
  const faults = await findDamagedFiles(services);
  if (faults.length > 0)
    faults.push(`To mend a file, put it back in ${settings.dataDir} from a backup.`);
  await closeServices(services);
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));
  console.log('Every stored file matches its hash.');
}
