import type { Database } from '../../platform/storage/database';

export async function addSending(_db: Database): Promise<void> {}
