import type { Database } from '../../platform/storage/database';

export async function addMailFailures(_db: Database): Promise<void> {}
