import type { User } from '@esign/domain';
import type { Selectable } from 'kysely';
import { DAY, instant } from '../../platform/clock';
import type { Services } from '../../platform/services';
import { newId } from '../../platform/storage/new-id';
import { lock, type Tx } from '../../platform/storage/transaction';
import type { AccountTables } from './tables';

export type UserRow = Selectable<AccountTables['users']>;

export const findUserByEmail = ({ db }: Services, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export const getUser = ({ db }: Services, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();

/** Names a user as a lock, and as the holder of one-time codes. */
export const userKey = (id: string) => `user:${id}`;

/** All that grants or ends a user's credentials takes this lock, so none outlives a reset. */
export async function lockUser(tx: Tx, id: string): Promise<UserRow> {
  await lock(tx, userKey(id));
  return getUser(tx, id);
}

export function createUser(
  { db, clock }: Services,
  user: Pick<UserRow, 'email' | 'fullName' | 'phone' | 'passwordHash'>,
  passwordAgeDays = 0
): Promise<UserRow> {
  const createdAt = instant(clock, -passwordAgeDays * DAY);
  return db
    .insertInto('users')
    .values({ ...user, id: newId(), createdAt, passwordChangedAt: createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function describeUser({ db }: Services, user: UserRow): Promise<User> {
  const { id, email, fullName, phone, passwordChangedAt } = user;
  const device = await db
    .selectFrom('devices')
    .select('id')
    .where('userId', '=', id)
    .executeTakeFirst();
  return { id, email, fullName, phone, passwordChangedAt, biometricEnabled: device !== undefined };
}

/** The name on their signatures and certificate is their signer record's, which stays as verified. */
export async function correctProfile(
  services: Services,
  id: string,
  profile: Pick<UserRow, 'fullName' | 'phone'>
): Promise<User> {
  const user = await services.db
    .updateTable('users')
    .set(profile)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return describeUser(services, user);
}
