import { server } from './app';

export const AGUS = 'agus@nusantara.test';
export const DEWI = 'dewi@nusantara.test';
export const BUDI = 'budi@nusantara.test';

const emailOf = (fullName: string) => `${fullName.split(' ')[0].toLowerCase()}@nusantara.test`;

/** An empty company. Each person's address is their first name at nusantara.test. */
export async function seedCompany(name?: string) {
  const { id: companyId } = await server.seed.company(name);
  const person = (fullName: string) => ({ fullName, email: emailOf(fullName) });
  return {
    companyId,
    join: (fullName: string, role: string, more = {}) =>
      server.seed.member(companyId, { ...person(fullName), role, ...more }),
    register: (fullName: string, more = {}) =>
      server.seed.signer({ companyId, ...person(fullName), ...more })
  };
}

/** A company whose admin, Agus, sends to Dewi and Budi. Both are verified and hold certificates. */
export async function seedOffice() {
  const company = await seedCompany();
  const certified = async (fullName: string) => ({
    ...(await company.join(fullName, 'signer')),
    signerId: await company.register(fullName, { withCertificate: true })
  });
  const agus = await company.join('Agus Pratama', 'admin');
  const dewi = await certified('Dewi Lestari');
  const budi = await certified('Budi Santoso');
  /** To Dewi alone, unless `signerIds` says otherwise. */
  const send = (document = {}) =>
    server.seed.document(agus, { signerIds: [dewi.signerId], ...document });
  return { ...company, agus, dewi, budi, send };
}

/** Seeds an office before each test of the suite that calls it. */
export function officeInEachTest() {
  const office = {};
  beforeEach(async () => void Object.assign(office, await seedOffice()));
  return office;
}

/** What the server tells Agus. */
export const askServer = async (path: string) => (await (await server.signIn(AGUS)).get(path)).body;
