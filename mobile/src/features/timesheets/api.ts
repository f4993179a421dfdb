import { timesheetsRoutes } from '@mendshift/contract/timesheets';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

export const {
  useGetTimesheetQuery,
  usePreviewHoursQuery,
  useSaveTimesheetDraftMutation,
  useSubmitTimesheetMutation,
  useListTimesheetsInfiniteQuery,
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
  useTotalApprovedHoursQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getTimesheet: queryFor(build, timesheetsRoutes.getTimesheet),
    // A time that was in the future a moment ago may not be now.
    previewHours: queryFor(build, timesheetsRoutes.previewHours, {
      keepUnusedDataFor: 0,
    }),
    saveTimesheetDraft: mutationFor(build, timesheetsRoutes.saveTimesheetDraft),
    submitTimesheet: mutationFor(build, timesheetsRoutes.submitTimesheet),
    listTimesheets: listFor(build, timesheetsRoutes.listTimesheets),
    approveTimesheet: mutationFor(build, timesheetsRoutes.approveTimesheet),
    rejectTimesheet: mutationFor(build, timesheetsRoutes.rejectTimesheet),
    totalApprovedHours: queryFor(build, timesheetsRoutes.totalApprovedHours),
  }),
});
