import { fillPath } from '@mendshift/contract/core';
import { filesRoutes, type FileRef } from '@mendshift/contract/files';

/** All that `toFileRef` needs, which leaves the content unread. */
export const fileRefColumns = [
  'files.id',
  'files.name',
  'files.mime',
  'files.sizeBytes',
] as const;

export function toFileRef({
  id,
  name,
  mime,
  sizeBytes,
}: Omit<FileRef, 'url'>): FileRef {
  return {
    id,
    name,
    mime,
    sizeBytes,
    url: `/api${fillPath(filesRoutes.downloadFile.path, { id })}`,
  };
}
