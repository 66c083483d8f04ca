import { expect } from 'vitest';
import { SECOND, systemClock, type Clock } from '../../src/platform/clock';
import { documentRequest, samplePdf, type SeededDocument } from '../../src/start/document-seeding';
import type { InMemoryOptions } from '../../src/start/in-memory';
import type { Api, Client } from './api-client';
import { formOf } from './forms';
import { startServer } from './in-process';

export type Sending = SeededDocument & { pdf?: Uint8Array; key?: string };

/** Signatures, stamps and seals, but not document timestamps. */
export const signaturesIn = (pdf: Buffer) =>
  pdf.toString('latin1').split('/ETSI.CAdES.detached').length - 1;
export const eventsOf = (detail: { events: { type: string }[] }) =>
  detail.events.map(event => event.type).filter(type => type !== 'viewed');

/** The demo accounts signed in, with `a` and `b` the two signers, and what they do most. */
export async function enterOffice(client: Client, clock: Clock = systemClock) {
  const sender = await client.signIn('sender@demo.test');
  const [admin, a, b, viewer] = await Promise.all(
    ['admin', 'signer1', 'signer2', 'viewer'].map(name =>
      client.signIn(`${name}@demo.test`, sender.companyId)
    )
  );
  const signers = (await sender.get('/signers')).body.items;
  const [aId, bId] = ['signer1@demo.test', 'signer2@demo.test'].map(
    email => signers.find(signer => signer.email === email).id as string
  );

  /** By default a one-page PDF, to `a`. */
  async function trySend({ pdf, key, ...document }: Sending = {}, from: Api = sender) {
    const data = JSON.stringify(documentRequest(clock, { signerIds: [aId], ...document }));
    const headers = key ? { 'idempotency-key': key } : undefined;
    return from.post('/documents', formOf({ data, file: pdf ?? (await samplePdf()) }), headers);
  }

  return {
    ...{ admin, sender, a, b, viewer, aId, bId, trySend },
    async send(document?: Sending, from?: Api) {
      const { status, body } = await trySend(document, from);
      expect(status, JSON.stringify(body)).toBe(201);
      return body.id as string;
    },
    sign: async (signer: Api, id: string, proof?: string) =>
      signer.post(`/documents/${id}/sign`, { proof: proof ?? (await signer.proof([id])) }),
    detail: async (id: string, as: Api = sender) => (await as.get(`/documents/${id}`)).body,
    file: async (id: string): Promise<Buffer> => (await sender.get(`/documents/${id}/file`)).body,
    quota: async () => (await sender.get('/stamp-quota')).body
  };
}

export type Office = Awaited<ReturnType<typeof enterOffice>>;

/** An in-memory server with the demo's people and ten stamps, but no documents. */
export async function startOffice(options?: InMemoryOptions) {
  const server = await startServer(options);
  const { id: companyId } = await server.seed.company();
  const join = (name: string, role, fullName: string) =>
    server.seed.member(companyId, { email: `${name}@demo.test`, role, fullName });

  await server.seed.stamps(await join('admin', 'admin', 'Ratna'), 10);
  await join('sender', 'sender', 'Agus Pratama');
  await join('viewer', 'viewer', 'Putri');
  for (const [name, fullName] of Object.entries({
    signer1: 'José Dvořák',
    signer2: 'Nguyễn Thị Hoa'
  })) {
    const { email } = await join(name, 'signer', fullName);
    await server.seed.signer({ companyId, email, fullName, withCertificate: true });
  }

  return {
    server,
    companyId,
    ...(await enterOffice(server, server.clock)),
    /** Moves the clock, and signs everyone in again. */
    after(milliseconds: number) {
      server.clock.advance(milliseconds);
      return enterOffice(server, server.clock);
    },
    async mailsTo(address: string) {
      await server.runJobs();
      // A member's mail waits a moment for the rest of a burst.
      server.clock.advance(10 * SECOND);
      await server.runJobs();
      return server.mails.filter(mail => mail.to === address && !/^\d{6}/.test(mail.subject));
    }
  };
}
