import type { authRoutes, User } from '@mendshift/contract/auth';
import type { Language, Role } from '@mendshift/contract/core';
import type { Db } from '#platform/db/connect';
import type { Tx } from '#platform/db/transact';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';

interface NewUser {
  email: string;
  role: Role;
  language?: Language;
  timeZone?: string;
}

/** An existing account keeps its role and settings. */
export function findOrAddUser(
  tx: Tx,
  { email, role, language = 'en', timeZone = 'America/New_York' }: NewUser,
): Promise<{ id: string; role: Role }> {
  return tx
    .insertInto('users')
    .values({ email, role, language, timeZone, createdAt: tx.now })
    .onConflict((row) => row.column('email').doUpdateSet({ email }))
    .returning(['id', 'role'])
    .executeTakeFirstOrThrow();
}

export async function loadUser(db: Db, id: string): Promise<User> {
  const user = await db
    .selectFrom('users as u')
    .leftJoin('clinicians as c', 'c.id', 'u.id')
    .leftJoin('facilities as f', 'f.ownerId', 'u.id')
    .select([
      'u.id',
      'u.role',
      'u.email',
      'u.language',
      'u.timeZone',
      'u.emailOn',
      'u.pushOn',
      'u.createdAt',
      'f.id as facilityId',
    ])
    .select(({ fn }) => [
      fn.coalesce('c.name', 'f.name').as('name'),
      fn.coalesce('c.phone', 'f.phone').as('phone'),
      fn.coalesce('c.verification', 'f.verification').as('verification'),
      fn.coalesce('c.rejectReason', 'f.rejectReason').as('rejectReason'),
    ])
    .where('u.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return {
    ...user,
    verification:
      user.role === 'admin' ? 'verified' : (user.verification ?? 'draft'),
    createdAt: user.createdAt.toISOString(),
  };
}

export const updateUser: Handler<typeof authRoutes.updateMe> = async (
  { body, caller },
  { db },
) => {
  if (Object.keys(body).length > 0)
    await db
      .updateTable('users')
      .set(body)
      .where('id', '=', caller.id)
      .execute();
  return loadUser(db, caller.id);
};
