import { accountRoutes } from '@mendshift/contract/accounts';
import { api, mutationFor } from '@/services/api';

export const { useCheckDeletionMutation, useDeleteAccountMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      // A read, but one that is asked afresh on each tap and never cached.
      checkDeletion: mutationFor(build, accountRoutes.checkDeletion),
      deleteAccount: mutationFor(build, accountRoutes.deleteAccount),
    }),
  });
