import { accountRoutes } from '@mendshift/contract/accounts';
import { serve } from '#platform/http/serve';
import { deleteAccount } from './delete-account';
import { findDeletionBlocker } from './deletion-blocker';
import { exportData } from './export-data';

export const routes = [
  serve(accountRoutes.exportData, exportData),
  serve(accountRoutes.checkDeletion, async ({ caller }, { db, clock }) => ({
    blockedBy: await findDeletionBlocker(db, caller, clock.now()),
  })),
  serve(accountRoutes.deleteAccount, deleteAccount),
];
