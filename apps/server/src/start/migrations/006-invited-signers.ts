import type { Database } from '../../platform/storage/database';

export async function addInvitedSigners(_db: Database): Promise<void> {}
