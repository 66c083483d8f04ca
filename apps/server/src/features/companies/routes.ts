import {
  changeRoleRequest,
  forgotPasswordRequest,
  formerCompanySchema,
  inviteMemberRequest,
  listOf,
  memberSchema,
  membershipSchema
} from '@esign/domain';
import { defineRoute } from '../../platform/http/route';
import { cursorQuery } from '../../platform/storage/paging';
import { changeRole } from './change-role';
import { inviteMember } from './invite-member';
import { listCompanies, listMembers } from './lists';
import { removeMember } from './remove-member';
import { requestAccountLink } from './request-account-link';

export const companyRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mail a link on which to set a new password, if the address has an account',
    access: 'public',
    rateLimit: 'signIn',
    body: forgotPasswordRequest,
    handle: ({ services, body }) => requestAccountLink(services, body.email)
  }),
  defineRoute({
    method: 'get',
    path: '/companies',
    summary: "List the caller's companies, with their role in each",
    access: 'signedIn',
    query: cursorQuery,
    response: listOf(membershipSchema),
    handle: ({ services, caller, query }) => listCompanies(services, caller, 'active', query.cursor)
  }),
  defineRoute({
    method: 'get',
    path: '/companies/former',
    summary: 'List the companies that the caller was removed from',
    access: 'signedIn',
    query: cursorQuery,
    response: listOf(formerCompanySchema),
    handle: ({ services, caller, query }) =>
      listCompanies(services, caller, 'removed', query.cursor)
  }),
  defineRoute({
    method: 'get',
    path: '/companies/{companyId}/members',
    summary: 'List members and open invitations',
    access: 'manageMembers',
    query: cursorQuery,
    response: listOf(memberSchema),
    handle: ({ services, caller, query }) => listMembers(services, caller, query.cursor)
  }),
  defineRoute({
    method: 'post',
    path: '/companies/{companyId}/members',
    summary: 'Invite someone by email, or send their invitation again',
    access: 'manageMembers',
    body: inviteMemberRequest,
    response: memberSchema,
    status: 201,
    errors: ['already_member', 'already_invited'],
    handle: ({ services, caller, body }) => inviteMember(services, caller, body)
  }),
  defineRoute({
    method: 'patch',
    path: '/companies/{companyId}/members/{memberId}',
    summary: "Change a member's role",
    access: 'manageMembers',
    body: changeRoleRequest,
    response: memberSchema,
    errors: ['last_admin'],
    handle: ({ services, caller, params, body }) =>
      changeRole(services, caller, params.memberId, body.role)
  }),
  defineRoute({
    method: 'delete',
    path: '/companies/{companyId}/members/{memberId}',
    summary: 'Remove a member and revoke their certificate, or withdraw an invitation',
    access: 'manageMembers',
    errors: ['last_admin'],
    handle: ({ services, caller, params }) => removeMember(services, caller, params.memberId)
  })
];
