import type { FormerCompany, ListPage, Membership } from '@esign/domain';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';
import { COMPANY_DATA, keptOffline, MEMBERSHIPS_KEY, queryClient } from './query-client';
import { sessionState, updateSession } from './session';

async function fetchMemberships(cursor?: string): Promise<Membership[]> {
  const page = await api.asUser<ListPage<Membership>>({ url: '/companies', params: { cursor } });
  return page.nextCursor
    ? [...page.items, ...(await fetchMemberships(page.nextCursor))]
    : page.items;
}

export const membershipsQuery = queryOptions({
  queryKey: MEMBERSHIPS_KEY,
  queryFn: () => fetchMemberships(),
  ...keptOffline
});

export const formerCompaniesQuery = queryOptions({
  queryKey: [...MEMBERSHIPS_KEY, 'former'],
  queryFn: async () =>
    (await api.asUser<ListPage<FormerCompany>>({ url: '/companies/former' })).items
});

/** Makes a company the active one, or none after a removal. Nothing of the previous one stays cached. */
export async function activateCompany(company: Membership | null) {
  const companyData = { queryKey: [COMPANY_DATA] };
  const previous = sessionState.get().company;
  if (company?.companyId !== previous?.companyId) queryClient.removeQueries(companyData);
  // Another role sees other documents.
  else if (company?.role !== previous?.role) void queryClient.invalidateQueries(companyData);
  await updateSession({ company, removedFrom: company ? undefined : previous?.name });
}

/** Spares a person with one company the choice. If the list does not come, the picker says why. */
export async function activateOnlyCompany() {
  if (sessionState.get().company) return;
  const [first, ...others] = await fetchMemberships().catch(() => []);
  if (first && others.length === 0) await activateCompany(first);
}
