import { fileURLToPath } from 'node:url';
import { SECOND } from '../../platform/clock';
import { createApp } from '../app';
import { listen } from '../../platform/http/listener';
import { createWebApp } from '../../platform/http/web-app';
import { jobList } from '../job-list';
import { scheduleRecurringJobs, startJobRunner } from '../../platform/jobs/job-runner';
import { closeServices, openServices } from '../open-services';
import type { Services } from '../../platform/services';
import { checkExposure } from '../../platform/settings/check-exposure';
import { dataPaths } from '../../platform/settings/data-paths';
import { unknownSettings } from '../../platform/settings/schema';
import { localUrl, readSettings, type Mode } from '../../platform/settings/settings';
import { writeFact } from '../../platform/storage/installation';
import { claimData } from './claim-data';

const DRAIN_LIMIT = 25 * SECOND;

export async function runServer(mode: Mode): Promise<void> {
  const wanted = readSettings(process.env, mode);
  checkExposure(wanted);
  const listener = await listen(wanted);
  // With PORT=0 the port, and so the default origin, is known only now.
  const settings = readSettings({ ...process.env, PORT: String(listener.port) }, mode);
  const services = await openServices(settings);
  await claimData(services);
  await scheduleRecurringJobs(services, jobList);
  await writeFact(services.db, 'publicUrl', settings.publicUrl);

  const demo = mode === 'demo' ? await import('./demo') : undefined;
  await demo?.seedOnce(services);
  const webApp = createWebApp(fileURLToPath(new URL('../web', import.meta.url)));
  listener.serve(createApp(services, { webApp, pages: demo?.pages }).fetch);
  const stopJobs = startJobRunner(services, jobList);

  stopOnSignal(services, () => Promise.all([listener.drain(), stopJobs()]));
  const url = localUrl(settings.host, settings.port, settings.tls !== undefined);
  if (demo) console.log(demo.welcome(url, settings));
  else announce(services, url);
  if (!webApp)
    services.log.warn('The web app is not built, so only the API and portal are served.');
}

function announce({ log, settings, dialect }: Services, url: string) {
  const { publicUrl, dataDir, smtpUrl } = settings;
  for (const name of unknownSettings(process.env)) {
    log.warn(`${name} is not a setting, and is ignored. "esign --help" lists them.`);
  }
  if (!smtpUrl) {
    const { outbox } = dataPaths(dataDir);
    log.warn(`ESIGN_SMTP_URL is not set, so no mail is sent. It is written to ${outbox} instead.`);
  }
  log.info({ publicUrl, dataDir, database: dialect }, `eSign Business is ready at ${url}`);
}

function stopOnSignal(services: Services, drain: () => Promise<unknown>) {
  let stopping = false;
  async function stop(signal: string) {
    // Ctrl+C arrives twice under npm: from the terminal, and passed on.
    if (stopping) return;
    stopping = true;
    services.log.info({ signal }, 'finishing the work in hand');
    setTimeout(() => {
      services.log.error('stopping with work unfinished; its jobs will be run again');
      process.exit(1);
    }, DRAIN_LIMIT);
    await drain();
    await closeServices(services);
    process.stdout.write('', () => process.exit(0));
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);
}
