import type { Database } from '../../platform/storage/database';

export async function addToAccounts(_db: Database): Promise<void> {}
