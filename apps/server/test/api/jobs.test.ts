import { describe, expect, it, vi } from 'vitest';
import { DAY, MINUTE, SECOND } from '../../src/platform/clock';
import { enqueue, type Job } from '../../src/platform/jobs/job';
import { jobList } from '../../src/start/job-list';
import {
  runDueJobs,
  scheduleRecurringJobs,
  startJobRunner
} from '../../src/platform/jobs/job-runner';
import { LEASE } from '../../src/platform/jobs/run-job';
import type { Mail } from '../../src/platform/mail/mailer';
import { queueMail, type MailRequest } from '../../src/platform/mail/queue-mail';
import { transact } from '../../src/platform/storage/transaction';
import { atOnce, startServer } from '../support';

async function start(overrides: Partial<Job<number>> = {}) {
  const server = await startServer();
  const run = vi.fn<Job<number>['run']>(async () => undefined);
  const job: Job<number> = { name: 'counted', lane: 'work', run, ...overrides };
  const add = (payload: number) => transact(server.services, tx => enqueue(tx, job, payload));
  return { server, job, run, add, runDue: () => runDueJobs(server.services, [job]) };
}

function gate() {
  let open!: () => void;
  return { passed: new Promise<void>(resolve => (open = resolve)), open };
}

describe('a job', () => {
  it('is dropped with the transaction of its cause', async () => {
    const { server, job, run, runDue } = await start();
    const cause = transact(server.services, async tx => {
      await enqueue(tx, job, 1);
      throw new Error('rolled back');
    });
    await expect(cause).rejects.toThrow('rolled back');
    await runDue();
    expect(run).not.toHaveBeenCalled();
  });

  it('runs once, however many runners compete', async () => {
    const { run, add, runDue } = await start();
    await atOnce(30, add);
    await atOnce(4, runDue);
    const payloads = run.mock.calls.map(([, payload]) => payload);
    expect(payloads.sort((a, b) => a - b)).toEqual([...Array(30).keys()]);
  });

  it('waits between failures, and is given up when it says so', async () => {
    const retryAfter = (failures: number) => (failures < 3 ? MINUTE : undefined);
    const { server, run, add, runDue } = await start({ retryAfter });
    run.mockRejectedValue(new Error('no'));
    await add(1);
    const runs = [];
    for (const wait of [0, 30 * SECOND, 30 * SECOND, MINUTE, DAY]) {
      server.clock.advance(wait);
      await runDue();
      runs.push(run.mock.calls.length);
    }
    expect(runs).toEqual([1, 1, 2, 3, 3]);
    expect(run.mock.calls.map(([, , attempt]) => attempt)).toEqual([1, 2, 3]);
  });

  it('is taken over when its runner goes silent, which does not count as a failure', async () => {
    const { server, run, add, runDue } = await start();
    const silent = gate();
    run.mockReturnValueOnce(silent.passed);
    await add(1);
    const first = runDue();
    await vi.waitFor(() => expect(run).toHaveBeenCalledOnce());
    await runDue();
    expect(run).toHaveBeenCalledOnce();

    server.clock.advance(LEASE);
    await runDue();
    expect(run.mock.calls.map(([, , attempt]) => attempt)).toEqual([1, 1]);
    silent.open();
    await first;
  });

  it('recurs after a failure too, and is due again at each start', async () => {
    const { server, job, run, runDue } = await start({ every: MINUTE });
    run.mockRejectedValueOnce(new Error('no'));
    await atOnce(2, () => scheduleRecurringJobs(server.services, [job]));
    await runDue();
    server.clock.advance(MINUTE);
    await runDue();
    expect(run).toHaveBeenCalledTimes(2);
    await scheduleRecurringJobs(server.services, [job]);
    await runDue();
    expect(run).toHaveBeenCalledTimes(3);
  });
});

describe('mail', () => {
  const wording = { subject: 'Hello\r\nBcc: x@b.test', paragraphs: ['secret\n\nlink'] };
  const text = { id: wording, en: wording };
  const queue = (
    { services }: Awaited<ReturnType<typeof startServer>>,
    mail: Partial<MailRequest>
  ) => transact(services, tx => queueMail(tx, { to: 'a@a.test', text, ...mail }));

  it('goes once per address and event, as text that cannot add lines', async () => {
    const server = await startServer();
    await atOnce(3, () => queue(server, { event: 'done' }));
    const waiting = await server.services.db.selectFrom('mails').selectAll().execute();
    expect(waiting.map(row => row.sealedContent!.includes('secret'))).toEqual([false]);
    await server.runJobs();
    await queue(server, { event: 'done', to: 'A@a.test' });
    await server.runJobs();
    expect(server.mails).toMatchObject([
      { subject: 'Hello Bcc: x@b.test', text: 'secret link\n\n- - -\n\nsecret link\n' }
    ]);
  });

  it('is not sent once it is worthless', async () => {
    const server = await startServer();
    await queue(server, { worthlessAt: server.clock.now().toISOString() });
    await server.runJobs();
    expect(server.mails).toEqual([]);
  });

  it('lets a code pass a batch that is stuck, and stops only after the mail in hand', async () => {
    const stuck = gate();
    const sent: string[] = [];
    let begun = 0;
    async function send({ to }: Mail) {
      begun++;
      if (to !== 'code@a.test') await stuck.passed;
      sent.push(to);
    }
    const server = await startServer({ services: { mailer: { send } } });
    const stop = startJobRunner(server.services, jobList);
    await atOnce(20, n => queue(server, { to: `${n}@a.test` }));
    await vi.waitFor(() => expect(begun).toBe(7), 10 * SECOND);
    await queue(server, { to: 'code@a.test', priority: 'urgent' });
    await vi.waitFor(() => expect(sent).toEqual(['code@a.test']), 10 * SECOND);

    const stopped = stop();
    stuck.open();
    await stopped;
    expect(sent).toHaveLength(server.services.settings.smtpConnections);
  });
});
