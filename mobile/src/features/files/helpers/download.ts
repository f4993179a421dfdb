import { fillPath } from '@mendshift/contract/core';
import { filesRoutes, type FileRef } from '@mendshift/contract/files';
import { saveDownload } from '@/services/download';
import { attempt } from '@/services/feedback';

export function pathOf({ id }: Pick<FileRef, 'id'>): string {
  return fillPath(filesRoutes.downloadFile.path, { id });
}

export function isPdf({ mime }: FileRef): boolean {
  return mime === 'application/pdf';
}

export async function download(file: FileRef): Promise<void> {
  await attempt(() => saveDownload({ path: pathOf(file), name: file.name }));
}
