import { filesRoutes, type FileRef } from '@mendshift/contract/files';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { api, mutationFor } from '@/services/api';

interface UploadRequest {
  asset: DocumentPickerAsset;
  onProgress: (share: number) => void;
}

function formWith({
  file,
  uri,
  name,
  mimeType = 'application/octet-stream',
}: DocumentPickerAsset): FormData {
  const form = new FormData();
  form.append('name', name);
  // React Native sends a file from its address, which the DOM's types don't know.
  form.append(
    'file',
    file ?? ({ uri, name, type: mimeType } as unknown as Blob),
  );
  return form;
}

export const { useUploadFileMutation, useDeleteFileMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      uploadFile: build.mutation<FileRef, UploadRequest>({
        query: ({ asset, onProgress }) => ({
          method: filesRoutes.uploadFile.method,
          url: filesRoutes.uploadFile.path,
          data: formWith(asset),
          timeout: 120_000,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }),
      }),
      deleteFile: mutationFor(build, filesRoutes.deleteFile),
    }),
  });
