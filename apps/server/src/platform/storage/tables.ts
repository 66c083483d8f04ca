import type { JobTables } from '../jobs/tables';
import type { MailTables } from '../mail/tables';

/** What the database records about the installation itself. */
export type Fact = 'kind' | 'keyCheck' | 'demoSeededAt' | 'publicUrl';

/** The platform's own tables. `start/table-list.ts` adds the features'. */
export interface Tables extends JobTables, MailTables {
  installation: { name: Fact; value: string };
}
