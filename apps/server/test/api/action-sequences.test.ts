import { DOCUMENT_FILTERS } from '@esign/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, instant, MINUTE } from '../../src/platform/clock';
import { signaturesIn, startOffice } from '../support';

// The rules as the spec words them, written apart from the server's own so that they can differ.

type Who = 'a' | 'b';
interface Modelled {
  id: string;
  signers: Who[];
  serial: boolean;
  stamps: number;
  daysLeft: number;
  signed: Who[];
  stamped: boolean;
  ended?: 'cancelled' | 'rejected' | 'expired';
}

function statusOf({ ended, signed, signers, stamps, stamped }: Modelled) {
  if (ended) return ended;
  if (signed.length === signers.length && (stamped || stamps === 0)) return 'completed';
  return signed.length > 0 ? 'in_progress' : 'sent';
}
const isOpen = (document: Modelled) => ['sent', 'in_progress'].includes(statusOf(document));
function hasTurn(document: Modelled, who: Who) {
  const unsigned = document.signers.filter(signer => !document.signed.includes(signer));
  return isOpen(document) && (document.serial ? unsigned[0] === who : unsigned.includes(who));
}

const who = fc.constantFrom<Who>('a', 'b');
const act = <Shape extends object>(name: string, weight: number, shape: Shape) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), pick: fc.nat(), ...shape })
});
const action = fc.oneof(
  act('send', 5, {
    signers: fc.shuffledSubarray<Who>(['a', 'b'], { minLength: 1 }),
    serial: fc.boolean(),
    stamps: fc.constantFrom(0, 0, 1, 3, 4),
    daysLeft: fc.constantFrom(3, 30)
  }),
  act('sign', 6, { who }),
  act('bulk', 1, { who }),
  act('reject', 1, { who }),
  act('cancel', 1, {}),
  act('jobs', 2, {}),
  act('wait', 1, {}),
  act('addQuota', 1, {})
);

async function play(actions: any[]) {
  const started = await startOffice();
  const { server } = started;
  let office: Awaited<ReturnType<typeof started.after>> = started;
  const documents: Modelled[] = [];
  let granted = 10;

  const units = (counts: (document: Modelled) => boolean) =>
    documents.filter(counts).reduce((sum, { stamps }) => sum + stamps, 0);
  const quota = () => ({
    remaining: granted - units(each => isOpen(each) || each.stamped),
    reserved: units(isOpen)
  });
  async function runJobs() {
    await server.runJobs();
    for (const each of documents.filter(isOpen))
      each.stamped = each.signed.length === each.signers.length;
  }
  /** Asking for a code runs the jobs too. */
  const proofFor = (who: Who, ids: string[]) => runJobs().then(() => office[who].proof(ids));
  function signs(document: Modelled, who: Who) {
    if (hasTurn(document, who)) document.signed.push(who);
    return document.signed.includes(who);
  }

  for (const { name, pick, who, ...wanted } of actions) {
    const document = documents.at(-1 - (pick % Math.min(documents.length, 4)));
    if (name === 'send') {
      const { status, body } = await office.trySend({
        signerIds: wanted.signers.map((each: Who) => office[`${each}Id`]),
        order: wanted.serial ? 'serial' : 'parallel',
        stamps: wanted.stamps,
        expiresAt: instant(server.clock, wanted.daysLeft * DAY)
      });
      expect(status).toBe(wanted.stamps <= quota().remaining ? 201 : 409);
      if (status === 201) documents.push({ id: body.id, ...wanted, signed: [], stamped: false });
    } else if (name === 'jobs') {
      await runJobs();
    } else if (name === 'addQuota') {
      await office.admin.post('/stamp-quota', { add: 2 });
      granted += 2;
    } else if (name === 'wait') {
      office = await started.after(2 * DAY + MINUTE);
      for (const each of documents.filter(isOpen))
        if ((each.daysLeft -= 2) <= 0) each.ended = 'expired';
    } else if (document && name === 'sign') {
      const { status } = await office.sign(
        office[who],
        document.id,
        await proofFor(who, [document.id])
      );
      expect(status).toBe(signs(document, who) ? 200 : document.signers.includes(who) ? 409 : 404);
    } else if (document && name === 'bulk') {
      const documentIds = documents.map(({ id }) => id);
      const proof = await proofFor(who, documentIds);
      const { body } = await office[who].post('/documents/bulk-sign', { documentIds, proof });
      expect(body.results.map(({ ok }) => ok)).toEqual(documents.map(each => signs(each, who)));
    } else if (document && name === 'reject') {
      await office[who].post(`/documents/${document.id}/reject`, { reason: 'No' });
      if (hasTurn(document, who)) document.ended = 'rejected';
    } else if (document && name === 'cancel') {
      await office.sender.post(`/documents/${document.id}/cancel`);
      if (isOpen(document)) document.ended = 'cancelled';
    }

    expect(await office.quota()).toEqual(quota());
    const { items } = (await office.a.get('/documents')).body;
    expect(items.reverse().map(({ id, status, canSign }) => [id, status, canSign])).toEqual(
      documents
        .filter(each => each.signers.includes('a'))
        .map(each => [each.id, statusOf(each), hasTurn(each, 'a')])
    );
  }

  for (const reader of ['b', 'sender'] as const) {
    const seen = documents
      .filter(each => reader === 'sender' || each.signers.includes(reader))
      .reverse();
    const isMine = (each: Modelled) => reader !== 'sender' && hasTurn(each, reader);
    const under = (filter: string) =>
      seen.filter(each =>
        [statusOf(each), isMine(each) ? 'to_sign' : isOpen(each) && 'waiting'].includes(filter)
      );
    for (const filter of DOCUMENT_FILTERS) {
      const { items } = (await office[reader].get(`/documents?status=${filter}`)).body;
      expect(items.map(({ id }) => id)).toEqual(under(filter).map(({ id }) => id));
    }
    const [toSign, waiting, completed, expired] = [
      'to_sign',
      'waiting',
      'completed',
      'expired'
    ].map(filter => under(filter).length);
    expect((await office[reader].get('/documents/counts')).body).toEqual({
      toSign,
      waiting,
      completed,
      expired
    });
  }
  for (const { id, signed, stamps, stamped } of documents) {
    expect(signaturesIn(await office.file(id))).toBe(signed.length + (stamped ? stamps : 0));
  }
}

it('keeps the status, turn and quota rules through any sequence of actions', () =>
  fc.assert(fc.asyncProperty(fc.array(action, { minLength: 45, maxLength: 45 }), play), {
    seed: 2027,
    numRuns: 5,
    endOnFailure: true
  }));
