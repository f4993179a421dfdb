import type { FileRef } from '@mendshift/contract/files';
import { expressionBuilder, type Expression, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { fileRefColumns } from '#features/files/file-refs';
import type { DB } from '#platform/db/schema';

/** The files that a subquery names, as one column, in the order they were uploaded. */
export function attachedFiles(
  ids: Expression<string>,
): RawBuilder<Omit<FileRef, 'url'>[]> {
  return jsonArrayFrom(
    expressionBuilder<DB>()
      .selectFrom('files')
      .select(fileRefColumns)
      .where('id', 'in', ids)
      .orderBy('createdAt')
      .orderBy('name'),
  );
}
