import type { filesRoutes } from '@mendshift/contract/files';
import { notFound } from '#platform/http/refusal';
import type { Handler } from '#platform/http/serve';
import { offerDownload } from './offer-download';

export const downloadFile: Handler<typeof filesRoutes.downloadFile> = async (
  { params, caller, reply },
  { db },
) => {
  const file = await db
    .selectFrom('files')
    .select(['name', 'mime', 'content'])
    .where('id', '=', params.id)
    .$if(caller.role !== 'admin', (query) =>
      query.where('ownerId', '=', caller.id),
    )
    .executeTakeFirstOrThrow(notFound);
  offerDownload(reply, file);
  return file.content;
};
