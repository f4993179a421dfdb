import { filesRoutes } from '@mendshift/contract/files';
import { serve } from '#platform/http/serve';
import { deleteFile } from './delete-files';
import { downloadFile } from './download-file';
import { uploadFile } from './upload-file';

export const routes = [
  serve(filesRoutes.uploadFile, uploadFile),
  serve(filesRoutes.downloadFile, downloadFile),
  serve(filesRoutes.deleteFile, deleteFile),
];
