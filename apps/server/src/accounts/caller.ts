import type { Role } from '@esign/domain';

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
