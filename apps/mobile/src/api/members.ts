import type { Member, MemberDocuments, Role } from '@esign/domain';
import { useMutation } from '@tanstack/react-query';
import { useCompany } from '@/contexts/CompanyContext';
import { api } from './client';
import { useCompanyList } from './lists';
import { refreshCompanyData, useCompanyQuery } from './queries';
import { MEMBERSHIPS_KEY, queryClient } from './query-client';

const useMembersPath = () => `/companies/${useCompany().companyId}/members`;

export function useMembers() {
  return useCompanyList<Member>(['members'], useMembersPath());
}

function useMemberChange<Input>(change: (path: string, input: Input) => Promise<unknown>) {
  const path = useMembersPath();
  return useMutation({
    mutationFn: (input: Input) => change(path, input),
    onSettled() {
      void refreshCompanyData('members');
      // An admin may have changed their own role, or left.
      void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
    }
  });
}

export function useInviteMember() {
  return useMemberChange((path, invitation: { email: string; role: Role }) =>
    api.post(path, invitation)
  );
}

export function useChangeRole(memberId: string) {
  return useMemberChange((path, role: Role) => api.patch(`${path}/${memberId}`, { role }));
}

export function useRemoveMember(memberId: string) {
  return useMemberChange<void>(path => api.delete(`${path}/${memberId}`));
}

/** The open documents that a member's removal or demotion would hold up. Never taken from a cache. */
export function useMemberDocuments(memberId: string) {
  const path = `${useMembersPath()}/${memberId}/documents`;
  return useCompanyQuery(
    ['member-documents', memberId],
    signal => api.get<MemberDocuments>(path, { signal }),
    { gcTime: 0 }
  );
}
