import { email } from '@mendshift/contract/core';
import type { verificationRoutes } from '@mendshift/contract/verification';
import { sql, type RawBuilder } from 'kysely';
import { readCursor, toPage } from '#platform/http/cursor';
import type { Handler } from '#platform/http/serve';
import { loadAccounts } from './accounts';

/** Every word must appear, in any order. A search key has no punctuation, so nothing typed can act as a wildcard. */
function matching(search: string): RawBuilder<string> {
  const hasWords = (key: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql.join(
      search
        .split(' ')
        .map((word) => sql`${key} like '%' || search_key(${word}) || '%'`),
      sql` and `,
    );
  return sql`(
    select id from users where ${hasWords(sql`search_key(email)`)}
    union all select id from clinicians where ${hasWords(sql`search_key(name)`)}
    union all select owner_id from facilities where ${hasWords(sql`name_key`)}
    union all select clinician_id from licenses where number_key = license_key(${search})
  )`;
}

export const findAccounts: Handler<
  typeof verificationRoutes.findAccounts
> = async ({ query: { search, role, cursor, limit } }, { db }) => {
  let users = db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('role', '<>', 'admin')
    .where('email', '>', readCursor(cursor, email) ?? '')
    .orderBy('email')
    .limit(limit + 1);
  if (role) users = users.where('role', '=', role);
  if (search) users = users.where('id', 'in', matching(search));

  const { items, nextCursor } = toPage(
    await users.execute(),
    limit,
    (user) => user.email,
  );
  return {
    items: await loadAccounts(
      db,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
};
