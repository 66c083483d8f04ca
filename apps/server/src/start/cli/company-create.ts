import { emailInput, fieldMessage, lineInput, nameInput } from '@esign/domain';
import { z } from 'zod';
import { INVITATION_DAYS } from '../../features/accounts/links/account-links';
import { foundCompany, type Founding } from '../../features/companies/found-company';
import { problemsOf } from '../../platform/http/api-error';
import { closeServices, openServices } from '../open-services';
import { OperatorError } from '../../platform/operator-error';
import type { Services } from '../../platform/services';
import { dataPaths } from '../../platform/settings/data-paths';
import { isLoopback } from '../../platform/settings/loopback';
import { readSettings } from '../../platform/settings/settings';
import { readFact } from '../../platform/storage/installation';
import { transact } from '../../platform/storage/transaction';
import { claimData } from './claim-data';

const optionsSchema = z.object({
  name: nameInput,
  taxId: lineInput(40),
  admin: emailInput,
  timeZone: z.string().optional()
});

function canonicalZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw new OperatorError('--time-zone: Give a zone such as Asia/Jakarta or Asia/Makassar.');
  }
}

function readOptions(options: unknown) {
  const { data, error } = optionsSchema.safeParse(options);
  if (data) return { ...data, timeZone: data.timeZone ? canonicalZone(data.timeZone) : undefined };
  const lines = Object.entries(problemsOf(error)).map(
    ([name, problem]) => `--${name.replace('taxId', 'tax-id')}: ${fieldMessage(problem, 'en')}`
  );
  throw new OperatorError(lines.join('\n'));
}

/** Run beside the server but without its settings, the link should still lead to that server. */
async function servedUrl({ db, settings }: Services) {
  const served = settings.publicUrlIsGiven ? undefined : await readFact(db, 'publicUrl');
  const movedByPort =
    served && isLoopback(new URL(served).hostname) && Number(process.env.PORT) > 0;
  return served && !movedByPort ? served : settings.publicUrl;
}

function headline({ created, corrections, url }: Founding, name: string, place: string) {
  if (created) return `Created ${name} in ${place}.`;
  if (corrections.length > 0) return [`Updated ${name} in ${place}.`, ...corrections].join('\n');
  return `${name} already exists in ${place}. ${url ? 'Only its link is new.' : 'Nothing was changed.'}`;
}

export async function companyCreate(options: unknown): Promise<void> {
  const { admin, ...details } = readOptions(options);
  const services = await openServices(readSettings(process.env, 'live'));
  try {
    await claimData(services);
    const settings = { ...services.settings, publicUrl: await servedUrl(services) };
    const founding = await transact({ ...services, settings }, tx =>
      foundCompany(tx, details, admin)
    );

    const place = settings.databaseUrl ? 'PostgreSQL' : dataPaths(settings.dataDir).database;
    console.log(headline(founding, details.name, place));
    if (!founding.url) return;
    console.log(`Give this link to ${admin}. It works once, within ${INVITATION_DAYS} days, while "esign serve" runs:

${founding.url}`);
  } finally {
    await closeServices(services);
  }
}
