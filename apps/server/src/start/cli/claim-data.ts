import { OperatorError } from '../../platform/operator-error';
import type { Services } from '../../platform/services';
import { settleFact } from '../../platform/storage/installation';

/** Demo accounts have a published password, so demo data and real data never mix. */
export async function claimData({ db, settings }: Services): Promise<void> {
  const kind = await settleFact(db, 'kind', settings.mode);
  if (kind === settings.mode) return;
  const place = settings.databaseUrl ? 'The database in ESIGN_DATABASE_URL' : settings.dataDir;
  throw new OperatorError(
    kind === 'demo'
      ? `${place} holds demo data, whose accounts anyone can sign in to. Give real data a ` +
          'place of its own with ESIGN_DATA_DIR, or run "esign demo".'
      : `${place} holds real data, which the demo would open to anyone. Give "esign demo" a ` +
          'place of its own with ESIGN_DATA_DIR, or run "esign serve".'
  );
}
