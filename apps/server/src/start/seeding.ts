import { createCompany } from '../features/companies/create-company';
import { seedMember, type SeededMember } from '../features/companies/seed-member';
import { DEMO_PASSWORD } from './demo/seed-demo';
import { documentSeeding } from './document-seeding';
import type { Services } from '../platform/services';
import { addDemoSigner, type DemoSigner } from '../features/signers/add-demo-signer';

export const SEED_PASSWORD = DEMO_PASSWORD;

/** Puts the in-memory server into the state that a test starts from, through the real use cases. */
export const seeding = (services: Services) => ({
  company: (name = 'PT Nusantara Jaya') =>
    createCompany(services, { name, taxId: '0123456789012000' }),

  signer: (signer: DemoSigner) => addDemoSigner(services, signer),

  member: (
    companyId: string,
    member: Pick<SeededMember, 'email' | 'role'> & Partial<SeededMember>
  ) =>
    seedMember(services, companyId, {
      fullName: member.email.replace(/@.*/, ''),
      password: SEED_PASSWORD,
      ...member
    }),

  ...documentSeeding(services)
});
