import { scheduleRoutes } from '@mendshift/contract/schedule';
import { api, listFor, queryFor } from '@/services/api';

const scheduleApi = api.injectEndpoints({
  endpoints: (build) => ({
    summarizeSchedule: queryFor(build, scheduleRoutes.summarizeSchedule),
    listWorkingDays: listFor(build, scheduleRoutes.listWorkingDays),
    listPostings: listFor(build, scheduleRoutes.listPostings),
    getPosting: queryFor(build, scheduleRoutes.getPosting),
  }),
});

export const {
  useSummarizeScheduleQuery,
  useListWorkingDaysInfiniteQuery,
  useListPostingsInfiniteQuery,
  useGetPostingQuery,
} = scheduleApi;
