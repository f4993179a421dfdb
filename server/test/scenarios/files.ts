import type { FileRef } from '@mendshift/contract/files';
import type { Client } from '../client';

/** One blank page. */
export const blankPdf = Buffer.from(
  [
    '%PDF-1.4',
    '1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj',
    '2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj',
    '3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792]>> endobj',
    'trailer <</Root 1 0 R>>',
    '%%EOF',
  ].join('\n'),
);

interface Upload {
  name?: string;
  content?: Uint8Array;
}

/** An upload, with whatever it gets. */
export function tryUpload(
  person: Client,
  { name = 'license.pdf', content = blankPdf }: Upload = {},
): ReturnType<Client['request']> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(content)]), name);
  return person.request('POST', '/files', form);
}

export async function uploadFile(
  person: Client,
  upload?: Upload,
): Promise<FileRef> {
  const { status, body } = await tryUpload(person, upload);
  if (status >= 400)
    throw new Error(`The upload answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
