import type { Database } from '../../platform/storage/database';

export async function addReading(_db: Database): Promise<void> {}
