import type { Generated } from 'kysely';
import type { Lane } from './lanes';

export interface JobTables {
  jobs: {
    id: string;
    name: string;
    lane: Lane;
    payload: string;
    /** When it is due. While it runs, when its lease ends and another process may take it. */
    runAt: string;
    /** Runs that ended in an error. One that was cut short by a crash is not counted. */
    attempts: Generated<number>;
    /** Who outside it waits on, such as a mail's recipient. One that hangs holds up only its own. */
    target: string | null;
    lease: string | null;
    lastError: string | null;
  };
}
