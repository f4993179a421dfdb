import multipart from '@fastify/multipart';
import { maxFileBytes } from '@mendshift/contract/files';
import type { Feature } from '#platform/feature';
import { pruneLooseFiles } from './delete-files';
import { routes } from './routes';

export const files: Feature = {
  routes,
  jobs: [pruneLooseFiles],
  plugin: async (app) => {
    await app.register(multipart, {
      limits: { fileSize: maxFileBytes, files: 1, fields: 5, fieldSize: 1000 },
    });
  },
};
