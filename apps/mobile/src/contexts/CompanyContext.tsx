import { can, type Membership, type Permission } from '@esign/domain';
import { replaceEqualDeep, useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { activateCompany, membershipsQuery } from '@/api/memberships';
import { MEMBERSHIPS_KEY, queryClient } from '@/api/query-client';

const CompanyContext = createContext<Membership | null>(null);

/** Follows the server's word on the active membership: a new role applies, a removal ends it. */
export function CompanyProvider({
  company,
  children
}: {
  company: Membership;
  children: ReactNode;
}) {
  const { data: memberships, isFetchedAfterMount } = useQuery(membershipsQuery);

  useEffect(() => {
    if (!memberships || !isFetchedAfterMount) return;
    const current = memberships.find(({ companyId }) => companyId === company.companyId) ?? null;
    if (replaceEqualDeep(company, current) !== company) void activateCompany(current);
  }, [memberships, isFetchedAfterMount, company]);

  return <CompanyContext value={company}>{children}</CompanyContext>;
}

/** The active company and the user's role in it, for any screen behind the drawer. */
export function useCompany() {
  const company = use(CompanyContext);
  if (!company) throw new Error('useCompany needs a CompanyProvider above it');
  return company;
}

export function useCan(permission: Permission) {
  return can(useCompany().role, permission);
}

/** Asks the server for the user's role again each time that `place`, a screen or a step, changes. */
export function useRoleCheck(place: unknown) {
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY }, { cancelRefetch: false });
  }, [place]);
}
