import type { Services } from '../../platform/services';

export const copyAddresses = ({ db }: Services, documentIds: string[]) =>
  db
    .selectFrom('copyRecipients')
    .select(['documentId', 'email'])
    .where('documentId', 'in', documentIds)
    .orderBy('position')
    .execute();
