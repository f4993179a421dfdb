import type { filesRoutes } from '@mendshift/contract/files';
import { sql } from 'kysely';
import { before } from '#platform/clock';
import { transact, type Tx } from '#platform/db/transact';
import { conflict, notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import type { Job } from '#platform/jobs/job';

const isLoose = sql<boolean>`
  not exists (select from license_files where file_id = files.id)
  and not exists (select from certifications where file_id = files.id)`;

/** Deletes those of these files that no license or certification uses, and says how many. */
export async function deleteLooseFiles(
  tx: Tx,
  fileIds: readonly string[],
): Promise<number> {
  const deleted = await tx
    .deleteFrom('files')
    .where(sql<boolean>`id = any(${fileIds})`)
    .where(isLoose)
    .returning('id')
    .execute();
  return deleted.length;
}

export const deleteFile: Handler<typeof filesRoutes.deleteFile> = (
  { params, caller },
  services,
) =>
  transact(services, async (tx) => {
    await tx
      .selectFrom('files')
      .select('id')
      .where('id', '=', params.id)
      .where('ownerId', '=', caller.id)
      .forUpdate()
      .executeTakeFirstOrThrow(notFound);
    if ((await deleteLooseFiles(tx, [params.id])) === 0)
      throw conflict('file_in_use');
  });

const batchSize = 200;

/** Looks at each upload once, after a day, and deletes it if its form was never saved. */
export const pruneLooseFiles: Job = {
  name: 'prune_loose_files',
  run: (services) =>
    transact(services, async (tx) => {
      const due = await tx
        .selectFrom('files')
        .select('id')
        .where('kept', 'is', false)
        .where('createdAt', '<=', before(tx.now, { days: 1 }))
        .limit(batchSize)
        .forUpdate()
        .skipLocked()
        .execute();
      if (due.length === 0) return false;
      const ids = due.map(({ id }) => id);
      await deleteLooseFiles(tx, ids);
      await tx
        .updateTable('files')
        .set({ kept: true })
        .where('id', 'in', ids)
        .execute();
      return due.length === batchSize;
    }),
};
