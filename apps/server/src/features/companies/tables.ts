import type { Role } from '@esign/domain';

export interface CompanyTables {
  companies: { id: string; name: string; taxId: string; timeZone: string; createdAt: string };
  memberships: {
    id: string;
    companyId: string;
    email: string;
    /** Null until the invitation is accepted. */
    userId: string | null;
    role: Role;
    status: 'invited' | 'active' | 'removed';
    createdAt: string;
  };
}
