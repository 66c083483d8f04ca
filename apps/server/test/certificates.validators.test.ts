import { validatePdfs } from '@esign/pades/testing';
import { expect, it } from 'vitest';
import { startWithCompany } from './support';

const NAMES = [
  'José Dvořák',
  'Nguyễn Thị Hoa',
  'Sukarno',
  `Dr. Ir. H. ${'Raden Mas Suryodiningrat '.repeat(4)}"Budi" O'Neil, S.T.+M.M.`
];

it('validators read each name from its certificate, and still trust a leaver', async () => {
  const { server, company, admin } = await startWithCompany();
  const companyId = company.id;
  const people = [];
  for (const [n, fullName] of NAMES.entries()) {
    const email = `${n}@a.test`;
    const member = await server.seed.member(companyId, { email, role: 'sender' });
    const id = await server.seed.signer({ companyId, fullName, email, withCertificate: true });
    people.push({ member, id });
  }
  const signerIds = people.map(({ id }) => id);
  const { id } = await server.seed.document(people[0].member, { signerIds });
  for (const { member } of people) await server.seed.sign(member, id);

  const members = `/companies/${companyId}/members`;
  const leaver = (await admin.get(members)).body.items.find(item => item.email === '1@a.test');
  expect((await admin.delete(`${members}/${leaver.id}`)).status).toBe(204);

  const root = (await server.api.get('/ca.pem')).body.toString();
  const [result] = await validatePdfs([(await admin.get(`/documents/${id}/signed`)).body], root);
  expect(result.problems).toEqual([]);
  expect(result.signatures.map(({ signer }) => signer)).toEqual([
    ...NAMES.slice(0, -1),
    `${NAMES[3].slice(0, 63)}…`
  ]);
});
