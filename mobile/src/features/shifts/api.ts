import { feedRoutes } from '@mendshift/contract/shifts';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

export const {
  useListFeedInfiniteQuery,
  useSummarizeFeedQuery,
  useCountFeedQuery,
  useListPinsQuery,
  useListSuggestionsQuery,
  useGetShiftQuery,
  useSaveShiftMutation,
  useUnsaveShiftMutation,
  useListSavedInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listFeed: listFor(build, feedRoutes.listFeed),
    summarizeFeed: queryFor(build, feedRoutes.summarizeFeed),
    countFeed: queryFor(build, feedRoutes.countFeed, { keepUnusedDataFor: 0 }),
    listPins: queryFor(build, feedRoutes.listPins),
    listSuggestions: queryFor(build, feedRoutes.listSuggestions),
    getShift: queryFor(build, feedRoutes.getShift, { keepUnusedDataFor: 0 }),
    saveShift: mutationFor(build, feedRoutes.saveShift),
    unsaveShift: mutationFor(build, feedRoutes.unsaveShift),
    listSaved: listFor(build, feedRoutes.listSaved),
  }),
});
