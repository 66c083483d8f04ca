import {
  addMemberAsSignerRequest,
  invitationsSchema,
  inviteManyRequest,
  inviteSignerRequest,
  listOf,
  signerDetailSchema,
  unregisteredMemberSchema
} from '@esign/domain';
import { defineRoute } from '../../platform/http/route';
import { visibleSigners } from './find-signer';
import { inviteMany, inviteSigner } from './invite-signer';
import { presentSigner, signerDetail } from './present-signer';
import { addMemberAsSigner, listUnregisteredMembers, membersQuery } from './unregistered-members';

export const invitationRoutes = [
  defineRoute({
    method: 'post',
    path: '/signers/invite',
    summary: 'Mail a person a link on which they register themselves',
    access: 'registerSigners',
    body: inviteSignerRequest,
    response: signerDetailSchema,
    status: 201,
    errors: ['signer_exists'],
    handle: async ({ services, caller, body, language }) =>
      signerDetail(services, caller, await inviteSigner(services, caller, body), language)
  }),
  defineRoute({
    method: 'post',
    path: '/signers/invite-many',
    summary: 'Invite each of these people who has no signer record yet',
    access: 'registerSigners',
    body: inviteManyRequest,
    response: invitationsSchema,
    async handle({ services, caller, body, language }) {
      const outcomes = await inviteMany(services, caller, body.people);
      const ids = outcomes.map(({ id }) => id);
      const rows = await visibleSigners(services, caller).where('signers.id', 'in', ids).execute();
      const results = outcomes.flatMap(({ id, invited }) =>
        rows
          .filter(row => row.id === id)
          .map(row => ({ signer: presentSigner(row, language), invited }))
      );
      return { results };
    }
  }),
  defineRoute({
    method: 'get',
    path: '/signers/members',
    summary: 'List the members who may sign and have no signer record yet',
    access: 'registerSigners',
    query: membersQuery,
    response: listOf(unregisteredMemberSchema),
    handle: ({ services, caller, query }) => listUnregisteredMembers(services, caller, query)
  }),
  defineRoute({
    method: 'post',
    path: '/signers/members',
    summary: 'Give a member a signer record, which they complete in the app',
    access: 'registerSigners',
    body: addMemberAsSignerRequest,
    response: signerDetailSchema,
    async handle({ services, caller, body, language }) {
      const id = await addMemberAsSigner(services, caller, body.email);
      return signerDetail(services, caller, id, language);
    }
  })
];
