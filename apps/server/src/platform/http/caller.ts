import type { Permission, Role } from '@esign/domain';
import type { Services } from '../services';

/** Someone who is signed in. */
export interface Account {
  userId: string;
  email: string;
  fullName: string;
}

/** Someone who is signed in, acting in one of their companies. */
export interface Member extends Account {
  companyId: string;
  companyName: string;
  timeZone: string;
  role: Role;
}

/** Finds out who is calling. Each check throws the refusal that the caller gets. */
export interface Gate {
  authenticate(
    services: Services,
    accessToken?: string
  ): Promise<{ account: Account; passwordOverdue: boolean }>;
  requireMember(
    services: Services,
    account: Account,
    companyId: string,
    permission?: Permission
  ): Promise<Member>;
}
