import { createCompany } from './companies/create-company';
import { seedMember, type SeededMember } from './companies/seed-member';
import type { Services } from './services';

export const SEED_PASSWORD = 'Demo-2027!';

/** Puts the in-memory server into the state that a test starts from, through the real use cases. */
export const seeding = (services: Services) => ({
  company: (name = 'PT Nusantara Jaya') =>
    createCompany(services, { name, taxId: '0123456789012000' }),

  member: (
    companyId: string,
    member: Pick<SeededMember, 'email' | 'role'> & Partial<SeededMember>
  ) =>
    seedMember(services, companyId, {
      fullName: member.email.replace(/@.*/, ''),
      password: SEED_PASSWORD,
      ...member
    })
});
