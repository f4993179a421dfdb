import { verificationRoutes } from '@mendshift/contract/verification';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

export const {
  useListQueueInfiniteQuery,
  useCountQueueQuery,
  useFindAccountsInfiniteQuery,
  useGetSubmissionQuery,
  useApproveSubmissionMutation,
  useRejectSubmissionMutation,
  useRevokeAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listQueue: listFor(build, verificationRoutes.listQueue),
    countQueue: queryFor(build, verificationRoutes.countQueue),
    findAccounts: listFor(build, verificationRoutes.findAccounts),
    // Never reopened from the cache, where it could pass for the revision that was read.
    getSubmission: queryFor(build, verificationRoutes.getSubmission, {
      keepUnusedDataFor: 0,
    }),
    approveSubmission: mutationFor(build, verificationRoutes.approve),
    rejectSubmission: mutationFor(build, verificationRoutes.reject),
    revokeAccount: mutationFor(build, verificationRoutes.revoke),
  }),
});
