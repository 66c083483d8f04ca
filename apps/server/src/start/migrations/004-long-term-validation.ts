import type { Database } from '../../platform/storage/database';

export async function addLongTermValidation(_db: Database): Promise<void> {}
