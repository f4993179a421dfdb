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

const sampleSize = 400;

export const findAccounts: Handler<
  typeof verificationRoutes.findAccounts
> = async ({ query: { search, role, cursor, limit } }, { db }) => {
  const inOrder = db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('role', role ? '=' : '<>', role ?? 'admin')
    .where('email', '>', readCursor(cursor, email) ?? '')
    .orderBy('email');

  // A common word fills a page from the next few accounts, which spares sorting all its matches. A rare one has few to sort.
  async function searchFor(
    matches: RawBuilder<string>,
  ): Promise<{ id: string; email: string }[]> {
    const nearest = await db
      .selectFrom(inOrder.limit(sampleSize).as('sample'))
      .selectAll()
      .where(
        sql<boolean>`(select true from ${matches} as hit where hit.id = sample.id limit 1)`,
      )
      .orderBy('email')
      .limit(limit + 1)
      .execute();
    return nearest.length > limit
      ? nearest
      : inOrder
          .where('id', 'in', matches)
          .limit(limit + 1)
          .execute();
  }

  const users = await (search
    ? searchFor(matching(search))
    : inOrder.limit(limit + 1).execute());
  const { items, nextCursor } = toPage(users, limit, (user) => user.email);
  return {
    items: await loadAccounts(
      db,
      items.map(({ id }) => id),
    ),
    nextCursor,
  };
};
