import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync, gzipSync } from 'node:zlib';

/** All that one release stored for a small company, in a form that loads into either database. */
export interface Snapshot {
  takenAt: string;
  lastMigration: string;
  /** Made for this snapshot, and guards nothing else. */
  masterKey: Buffer;
  /** In the order of their making, which suits their foreign keys. */
  tables: Record<string, Record<string, unknown>[]>;
  files: Record<string, Buffer>;
  completed: { id: string; sha256: string };
  halfSignedId: string;
}

export const writeSnapshot = (path: string, snapshot: Snapshot) =>
  writeFileSync(path, gzipSync(JSON.stringify(snapshot)));

export const readSnapshot = (path: string): Snapshot =>
  JSON.parse(gunzipSync(readFileSync(path)).toString(), (_, value) =>
    value?.type === 'Buffer' ? Buffer.from(value.data) : value
  );
