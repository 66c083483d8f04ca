import { setTimeout as pause } from 'node:timers/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { connect } from '../../src/platform/storage/connect';
import type { Database } from '../../src/platform/storage/database';
import {
  atOnce,
  enterOffice,
  eventsOf,
  filesUnder,
  freshDatabaseUrl,
  readOutbox,
  signaturesIn,
  spawnServer,
  startOffice,
  tally,
  tempFolder,
  type Office,
  type SentMail
} from '../support';

/** Two ways into the same data: twice the same process, or two processes. */
interface Arena {
  one: Office;
  two: Office;
  db: Database;
  fileFolder: string;
  /** Waits until the jobs have nothing left to do, and answers with every mail. */
  settle(): Promise<SentMail[]>;
}

const ROUNDS = 6;
const times = async (count: number, make: () => Promise<string>) => {
  const made: string[] = [];
  while (made.length < count) made.push(await make());
  return made;
};

const races: Record<string, (arena: Arena) => Promise<void>> = {
  async 'the last two signers: one signature each, one completion, charge and mail'({
    one,
    two,
    settle
  }) {
    const { remaining } = await one.quota();
    const ids = await times(ROUNDS, () =>
      one.send({
        signerIds: [one.aId, one.bId],
        order: 'parallel',
        stamps: 1,
        copyRecipients: ['copy@x.test']
      })
    );
    const [aProof, bProof] = [await one.a.proof(ids), await two.b.proof(ids)];
    for (const id of ids) {
      const answers = await Promise.all(
        [one, two].flatMap(at => [at.sign(at.a, id, aProof), at.sign(at.b, id, bProof)])
      );
      expect(tally(answers)).toEqual({ 200: 4 });
    }

    expect((await settle()).filter(mail => mail.to === 'copy@x.test')).toHaveLength(ROUNDS);
    for (const id of ids) {
      expect(eventsOf(await two.detail(id))).toEqual(['sent', 'signed', 'signed', 'stamped']);
      expect(signaturesIn((await two.sender.get(`/documents/${id}/signed`)).body)).toBe(3);
    }
    expect(await two.quota()).toEqual({ remaining: remaining - ROUNDS, reserved: 0 });
  },

  async 'batches over the same documents in opposite orders'({ one, two }) {
    const ids = await times(ROUNDS, () =>
      one.send({ signerIds: [one.aId, one.bId], order: 'parallel' })
    );
    const [aProof, bProof] = [await one.a.proof(ids), await two.b.proof(ids)];
    const answers = await Promise.all([
      one.a.post('/documents/bulk-sign', { documentIds: ids, proof: aProof }),
      two.a.post('/documents/bulk-sign', { documentIds: ids.toReversed(), proof: aProof }),
      two.b.post('/documents/bulk-sign', { documentIds: ids.toReversed(), proof: bProof })
    ]);
    expect(answers.flatMap(({ body }) => body.results).filter(result => !result.ok)).toEqual([]);
    for (const id of ids) expect(signaturesIn(await one.file(id))).toBe(2);
  },

  async 'sign against cancel: exactly one wins'({ one, two }) {
    const ids = await times(ROUNDS, () => one.send());
    const proof = await one.a.proof(ids);
    for (const [round, id] of ids.entries()) {
      const [signed, cancelled] = await Promise.all([
        one.sign(one.a, id, proof),
        pause(2 * round).then(() => two.sender.post(`/documents/${id}/cancel`))
      ]);
      expect(tally([signed, cancelled])).toEqual({ 200: 1, 409: 1 });
      const won = signed.status === 200;
      expect(eventsOf(await one.detail(id))).toEqual(['sent', won ? 'signed' : 'cancelled']);
      expect(signaturesIn(await two.file(id))).toBe(Number(won));
    }
  },

  async 'sign against expiry: signed in time, or expired and untouched'({ one, two, db }) {
    const ids = await times(ROUNDS, () => one.send());
    const proof = await one.a.proof(ids);
    for (const [round, id] of ids.entries()) {
      const expiresAt = new Date(Date.now() + round ** 3).toISOString();
      await db
        .updateTable('documents')
        .set({ expiresAt, dueAt: expiresAt })
        .where('id', '=', id)
        .execute();
      const [signed] = await Promise.all([
        one.sign(one.a, id, proof),
        atOnce(3, () => two.a.get('/documents'))
      ]);

      const won = signed.status === 200;
      if (won) expect(signed.body.signatures[0].signedAt < expiresAt).toBe(true);
      else expect(signed.body.code).toBe('document_expired');
      expect(eventsOf(await two.detail(id))).toEqual(['sent', won ? 'signed' : 'expired']);
      expect(signaturesIn(await two.file(id))).toBe(Number(won));
    }
  },

  async 'many sends for the last stamps'({ one, two }) {
    const { remaining } = await one.quota();
    const answers = await atOnce(remaining + 4, n => [one, two][n % 2].trySend({ stamps: 1 }));
    expect(tally(answers)).toEqual({ 201: remaining, 409: 4 });
    expect(await two.quota()).toEqual({ remaining: 0, reserved: remaining });
  },

  async 'simultaneous guesses at a code: only three are judged'({ one, two }) {
    const { body: challenge } = await one.admin.post('/auth/otp/send', { documentIds: ['any'] });
    const answers = await atOnce(12, n =>
      [one, two][n % 2].admin.post('/auth/otp/verify', { ...challenge, code: '000000' })
    );
    expect(answers.map(({ body }) => body.code).sort()).toEqual([
      ...Array(9).fill('otp_spent'),
      ...Array(3).fill('otp_wrong')
    ]);
  },

  async 'a repeated send: one document, and no file left over'({ one, two, db, fileFolder }) {
    expect(new Set(await atOnce(6, n => [one, two][n % 2].send({ key: 'same' }))).size).toBe(1);
    expect(filesUnder(fileFolder)).toHaveLength(
      (await db.selectFrom('documents').select('id').execute()).length
    );
  }
};

it.for(Object.keys(races))('in one process, %s', async name => {
  const office = await startOffice();
  const { services, runJobs, mails } = office.server;
  await races[name]({
    one: office,
    two: office,
    db: services.db,
    fileFolder: services.settings.dataDir,
    settle: () =>
      Promise.all([runJobs(), runJobs()])
        .then(runJobs)
        .then(() => mails)
  });
});

it(
  'across two processes on one database and file folder, all of those',
  { timeout: 180_000 },
  async () => {
    const dataDir = tempFolder();
    const env = { ESIGN_DATABASE_URL: await freshDatabaseUrl() };
    const servers = await atOnce(2, () => spawnServer('demo', { dataDir, env }));
    const { db } = await connect(env.ESIGN_DATABASE_URL, join(dataDir, 'esign.db'));
    onTestFinished(() => db.destroy());
    const [one, two] = await Promise.all(servers.map(server => enterOffice(server)));

    async function settle() {
      // A recurring job has its name as its id, and never leaves.
      const queued = db.selectFrom('jobs').select('name').whereRef('id', '!=', 'name');
      await vi.waitFor(async () => expect(await queued.execute()).toEqual([]), 45_000);
      return readOutbox(dataDir);
    }
    for (const race of Object.values(races)) {
      await race({ one, two, db, fileFolder: join(dataDir, 'files'), settle });
    }

    const counts = (await two.sender.get('/documents/counts')).body;
    for (const status of ['waiting', 'completed', 'expired']) {
      expect((await one.sender.get(`/documents?status=${status}`)).body.items).toHaveLength(
        counts[status]
      );
    }
    for (const server of servers)
      expect(server.output()).not.toMatch(/"level":"error"|one commit|job failed/);
  }
);
