import { z } from 'zod';
import { ROLES } from '../rules/roles';
import { emailInput } from './inputs';

const role = z.enum(ROLES);

/** An item of GET /companies */
export const membershipSchema = z.object({
  companyId: z.string(),
  name: z.string(),
  role,
  timeZone: z.string()
});
export type Membership = z.infer<typeof membershipSchema>;

/** An item of GET /companies/former */
export const formerCompanySchema = membershipSchema.pick({ companyId: true, name: true });
export type FormerCompany = z.infer<typeof formerCompanySchema>;

/** An item of GET /companies/:id/members */
export const memberSchema = z.object({
  id: z.string(),
  email: z.string(),
  fullName: z.string().nullable(),
  role,
  status: z.enum(['invited', 'active', 'removed']),
  /** Invited, and no link that they were sent works any longer. */
  invitationExpired: z.boolean()
});
export type Member = z.infer<typeof memberSchema>;

/** POST /companies/:id/members */
export const inviteMemberRequest = z.object({ email: emailInput, role });

/** PATCH /companies/:id/members/:memberId */
export const changeRoleRequest = z.object({ role });
