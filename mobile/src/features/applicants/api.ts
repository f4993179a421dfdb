import { applicantRoutes } from '@mendshift/contract/schedule';
import { api, listFor, queryFor } from '@/services/api';

const applicantsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listApplicants: listFor(build, applicantRoutes.listApplicants),
    listPostingApplicants: listFor(
      build,
      applicantRoutes.listPostingApplicants,
    ),
    getApplicant: queryFor(build, applicantRoutes.getApplicant),
  }),
});

export const {
  useListApplicantsInfiniteQuery,
  useListPostingApplicantsInfiniteQuery,
  useGetApplicantQuery,
} = applicantsApi;
