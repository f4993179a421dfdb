import { dataFileName, type accountRoutes } from '@mendshift/contract/accounts';
import { loadUser } from '#features/auth/users';
import { offerDownload } from '#features/files/offer-download';
import type { Handler } from '#platform/http/serve';
import { sectionsFor } from './export-sections';

export const exportData: Handler<typeof accountRoutes.exportData> = async (
  { caller, reply },
  { db, clock },
) => {
  const data: Record<string, unknown> = {
    exportedAt: clock.now(),
    account: await loadUser(db, caller.id),
  };
  for (const [name, query] of Object.entries(sectionsFor(caller)))
    data[name] = (await query.execute(db)).rows;

  offerDownload(reply, {
    name: dataFileName,
    mime: 'application/json; charset=utf-8',
  });
  return Buffer.from(JSON.stringify(data, null, 2));
};
