import { maxFilesPerPerson, type filesRoutes } from '@mendshift/contract/files';
import { transact } from '#platform/db/transact';
import { conflict } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { fileRefColumns, toFileRef } from './file-refs';
import { readUpload } from './read-upload';

export const uploadFile: Handler<typeof filesRoutes.uploadFile> = async (
  { request, caller },
  services,
) => {
  const upload = await readUpload(request);
  return transact(services, async (tx) => {
    // Her uploads take turns, so that two at once can't both be the last one allowed.
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .execute();
    const kept = await tx
      .selectFrom('files')
      .select('id')
      .where('ownerId', '=', caller.id)
      .execute();
    if (kept.length >= maxFilesPerPerson)
      throw conflict('file_limit', { max: maxFilesPerPerson });
    const file = await tx
      .insertInto('files')
      .values({ ...upload, ownerId: caller.id, createdAt: tx.now })
      .returning(fileRefColumns)
      .executeTakeFirstOrThrow();
    return toFileRef(file);
  });
};
