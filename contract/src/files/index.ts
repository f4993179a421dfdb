import { z } from 'zod';
import { defineRoute, id, idParams, roles } from '../core';

export const maxFileMegabytes = 10;
export const maxFileBytes = maxFileMegabytes * 1024 * 1024;
export const maxFilesPerPerson = 20;

/** What is stored, judged by content. */
export const storedMimes = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
];

/** What iPhones save. It is stored as JPEG, which every browser shows. */
export const heicMimes = ['image/heic', 'image/heif'];

export const fileRef = z.object({
  id,
  name: z.string(),
  mime: z.string(),
  /** Below the server's address. It needs the bearer token like any other route. */
  url: z.string(),
  sizeBytes: z.number(),
});
export type FileRef = z.infer<typeof fileRef>;

export const filesRoutes = {
  uploadFile: defineRoute({
    method: 'POST',
    path: '/files',
    summary:
      'Upload a PDF or photo as the multipart field `file`, after an optional `name`',
    access: ['clinician'],
    reply: fileRef,
  }),
  downloadFile: defineRoute({
    method: 'GET',
    path: '/files/:id',
    summary: "A file's content, for its owner or a verifier",
    access: roles,
    params: idParams,
  }),
  deleteFile: defineRoute({
    method: 'DELETE',
    path: '/files/:id',
    summary: 'Delete an upload that no license or certification uses',
    access: ['clinician'],
    params: idParams,
  }),
};
