import { DEFAULT_TIME_ZONE } from '@esign/domain';
import { instant } from '../clock';
import type { Services } from '../services';
import { newId } from '../storage/new-id';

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
