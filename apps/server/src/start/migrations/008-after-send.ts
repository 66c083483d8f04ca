import type { Database } from '../../platform/storage/database';

export async function addAfterSend(_db: Database): Promise<void> {}
