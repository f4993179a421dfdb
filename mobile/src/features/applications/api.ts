import {
  applicationRoutes,
  bookingRoutes,
  myShiftsRoutes,
  postingChangeRoutes,
} from '@mendshift/contract/applications';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

const applicationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    apply: mutationFor(build, applicationRoutes.apply),
    acceptOffer: mutationFor(build, applicationRoutes.accept),
    declineOffer: mutationFor(build, applicationRoutes.decline),
    withdraw: mutationFor(build, applicationRoutes.withdraw),
    callOut: mutationFor(build, applicationRoutes.callOut),
    callOutDay: mutationFor(build, bookingRoutes.callOutDay),
    answerBooking: mutationFor(build, bookingRoutes.answer),
    getBooking: queryFor(build, bookingRoutes.getBooking, {
      keepUnusedDataFor: 0,
    }),
    summarizeMyShifts: queryFor(build, myShiftsRoutes.summarizeMyShifts),
    getMyApplication: queryFor(build, myShiftsRoutes.getMyApplication, {
      keepUnusedDataFor: 0,
    }),
    listMyApplications: listFor(build, myShiftsRoutes.listMyApplications),
    listMyBookings: listFor(build, myShiftsRoutes.listMyBookings),

    shortlist: mutationFor(build, applicationRoutes.shortlist),
    offer: mutationFor(build, applicationRoutes.offer),
    rejectApplication: mutationFor(build, applicationRoutes.reject),
    release: mutationFor(build, applicationRoutes.release),
    markNoShow: mutationFor(build, bookingRoutes.markNoShow),
    undoNoShow: mutationFor(build, bookingRoutes.undoNoShow),
    editShift: mutationFor(build, postingChangeRoutes.editShift),
    cancelShift: mutationFor(build, postingChangeRoutes.cancelShift),
    repostRest: mutationFor(build, postingChangeRoutes.repostRest),
    repostDay: mutationFor(build, postingChangeRoutes.repostDay),
  }),
});

export const {
  useApplyMutation,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useWithdrawMutation,
  useCallOutMutation,
  useCallOutDayMutation,
  useAnswerBookingMutation,
  useGetBookingQuery,
  useSummarizeMyShiftsQuery,
  useGetMyApplicationQuery,
  useListMyApplicationsInfiniteQuery,
  useListMyBookingsInfiniteQuery,
  useShortlistMutation,
  useOfferMutation,
  useRejectApplicationMutation,
  useReleaseMutation,
  useMarkNoShowMutation,
  useUndoNoShowMutation,
  useEditShiftMutation,
  useCancelShiftMutation,
  useRepostRestMutation,
  useRepostDayMutation,
} = applicationsApi;

/** For reads of booked days, which start and end without any write that would announce it. */
export const followTheClock = {
  pollingInterval: 60_000,
  skipPollingIfUnfocused: true,
};
