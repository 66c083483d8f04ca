import { DEFAULT_TIME_ZONE } from '@esign/domain';
import { instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';

export interface NewCompany {
  name: string;
  taxId: string;
  timeZone?: string;
}

export function createCompany({ db, clock }: Services, company: NewCompany) {
  const { name, taxId, timeZone = DEFAULT_TIME_ZONE } = company;
  return db
    .insertInto('companies')
    .values({ id: newId(), name, taxId, timeZone, createdAt: instant(clock) })
    .returning(['id', 'name', 'taxId', 'timeZone'])
    .executeTakeFirstOrThrow();
}
