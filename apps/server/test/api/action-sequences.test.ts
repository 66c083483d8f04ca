import { DOCUMENT_FILTERS } from '@esign/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { checkListings } from '../../src/features/documents/listing/check-listings';
import { DAY, instant, MINUTE } from '../../src/platform/clock';
import { signaturesIn, startOffice } from '../support';

// The rules as the spec words them, written apart from the server's own so that they can differ.

type Who = 'a' | 'b';
interface Modelled {
  id: string;
  from: 'sender' | 'admin';
  confidential: boolean;
  signers: Who[];
  serial: boolean;
  stamps: number;
  daysLeft: number;
  daysOld: number;
  expiresAt: string;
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

const READERS = ['a', 'b', 'sender', 'admin', 'viewer'] as const;
function sees(reader: string, { from, signers, confidential }: Modelled) {
  if (reader === 'viewer') return !confidential;
  return reader === 'admin' || reader === from || signers.includes(reader as Who);
}

const who = fc.constantFrom<Who>('a', 'b');
const by = fc.constantFrom('sender', 'sender', 'admin');
const act = <Shape extends object>(name: string, weight: number, shape: Shape) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), pick: fc.nat(), ...shape })
});
const action = fc.oneof(
  act('send', 5, {
    signers: fc.shuffledSubarray<Who>(['a', 'b'], { minLength: 1 }),
    serial: fc.boolean(),
    from: fc.constantFrom('sender', 'sender', 'admin'),
    confidential: fc.boolean(),
    stamps: fc.constantFrom(0, 0, 1, 3, 4),
    daysLeft: fc.constantFrom(3, 30)
  }),
  act('sign', 6, { who }),
  act('bulk', 1, { who }),
  act('reject', 1, { who }),
  act('cancel', 1, { by }),
  act('remind', 2, { by }),
  act('extend', 2, { by, days: fc.constantFrom(4, 50) }),
  act('replace', 3, { by, who }),
  act('changeRole', 1, {}),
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
  let senderSends = true;
  const members = `/companies/${started.companyId}/members`;
  const senderMember = (await office.admin.get(members)).body.items.find(
    ({ role }) => role === 'sender'
  );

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

  async function letSenderSend(sends: boolean) {
    senderSends = sends;
    await office.admin.patch(`${members}/${senderMember.id}`, {
      role: sends ? 'sender' : 'signer'
    });
  }
  /** How a call to cancel or mend is refused for who makes it, if it is. */
  function refusalFor(by: string, document: Modelled) {
    if (by === 'admin') return document.from === 'admin' || !senderSends ? undefined : 403;
    return !senderSends ? 403 : document.from === 'sender' ? undefined : 404;
  }

  for (const { name, pick, who, by, ...wanted } of actions) {
    const document = documents.at(-1 - (pick % Math.min(documents.length, 4)));
    if (name === 'send') {
      const { status, body } = await office.trySend(
        {
          signerIds: wanted.signers.map((each: Who) => office[`${each}Id`]),
          order: wanted.serial ? 'serial' : 'parallel',
          stamps: wanted.stamps,
          expiresAt: instant(server.clock, wanted.daysLeft * DAY),
          confidential: wanted.confidential
        },
        office[wanted.from]
      );
      const maySend = wanted.from === 'admin' || senderSends;
      expect(status).toBe(!maySend ? 403 : wanted.stamps <= quota().remaining ? 201 : 409);
      const { id, expiresAt } = body;
      if (status === 201)
        documents.push({ id, expiresAt, ...wanted, daysOld: 0, signed: [], stamped: false });
    } else if (name === 'jobs') {
      await runJobs();
    } else if (name === 'addQuota') {
      await office.admin.post('/stamp-quota', { add: 2 });
      granted += 2;
    } else if (name === 'wait') {
      // Signing everyone in again reads the signers as the sender.
      await letSenderSend(true);
      office = await started.after(2 * DAY + MINUTE);
      for (const each of documents) each.daysOld += 2;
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
      await office[by].post(`/documents/${document.id}/cancel`);
      if (isOpen(document) && !refusalFor(by, document)) document.ended = 'cancelled';
    } else if (name === 'changeRole') {
      await letSenderSend(!senderSends);
    } else if (document && name === 'remind') {
      const { events } = await office.detail(document.id, office.admin);
      const tooSoon = events.some(
        ({ type, at }) => type === 'reminded' && at > instant(server.clock, -60 * MINUTE)
      );
      const someoneCan = document.signers.some(each => hasTurn(document, each));
      const { status } = await office[by].post(`/documents/${document.id}/remind`);
      expect(status).toBe(
        refusalFor(by, document) ??
          (!isOpen(document) ? 409 : tooSoon ? 429 : someoneCan ? 200 : 409)
      );
    } else if (document && name === 'extend') {
      const expiresAt = new Date(Date.parse(document.expiresAt) + wanted.days * DAY).toISOString();
      const daysLeft = document.daysLeft + wanted.days;
      const { status } = await office[by].patch(`/documents/${document.id}`, { expiresAt });
      expect(status).toBe(
        refusalFor(by, document) ??
          (!isOpen(document) ? 409 : document.daysOld + daysLeft > 90 ? 422 : 200)
      );
      if (status === 200) Object.assign(document, { expiresAt, daysLeft });
    } else if (document && name === 'replace') {
      const other = who === 'a' ? 'b' : 'a';
      const { status } = await office[by].post(
        `/documents/${document.id}/signers/${office[`${who}Id`]}/replace`,
        { signerId: office[`${other}Id`] }
      );
      if (document.signers.includes(who)) {
        const isLate = !isOpen(document) || document.signed.includes(who);
        expect(status).toBe(
          refusalFor(by, document) ?? (isLate ? 409 : document.signers.includes(other) ? 422 : 200)
        );
        if (status === 200) document.signers = [other];
      }
    }

    expect(await office.quota()).toEqual(quota());
    const { items } = (await office.a.get('/documents')).body;
    expect(items.reverse().map(({ id, status, canSign }) => [id, status, canSign])).toEqual(
      documents
        .filter(each => each.signers.includes('a'))
        .map(each => [each.id, statusOf(each), hasTurn(each, 'a')])
    );
  }

  for (const reader of READERS) {
    const seen = documents.filter(each => sees(reader, each)).reverse();
    for (const each of documents) {
      expect((await office[reader].get(`/documents/${each.id}`)).status).toBe(
        seen.includes(each) ? 200 : 404
      );
    }
    const isMine = (each: Modelled) => hasTurn(each, reader as Who);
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
    const file = (await office.admin.get(`/documents/${id}/file`)).body;
    expect(signaturesIn(file)).toBe(signed.length + (stamped ? stamps : 0));
  }
  expect(await checkListings(server.services)).toEqual([]);
}

it('keeps the status, turn and quota rules through any sequence of actions', () =>
  fc.assert(fc.asyncProperty(fc.array(action, { minLength: 60, maxLength: 60 }), play), {
    seed: 2027,
    numRuns: 4,
    endOnFailure: true
  }));
