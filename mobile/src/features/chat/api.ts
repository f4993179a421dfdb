import { chatRoutes } from '@mendshift/contract/chat';
import { api, listFor, mutationFor, queryFor } from '@/services/api';

// Kept for a day, so that a conversation read earlier still opens offline.
const kept = { keepUnusedDataFor: 24 * 60 * 60 };

export const {
  useListThreadsInfiniteQuery,
  useCountUnreadThreadsQuery,
  useOpenThreadMutation,
  useGetThreadQuery,
  useListMessagesInfiniteQuery,
  useMarkThreadReadMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: listFor(build, chatRoutes.listThreads),
    countUnreadThreads: queryFor(build, chatRoutes.countUnreadThreads),
    openThread: mutationFor(build, chatRoutes.openThread),
    getThread: queryFor(build, chatRoutes.getThread, kept),
    listMessages: listFor(build, chatRoutes.listMessages, kept),
    markThreadRead: mutationFor(build, chatRoutes.markThreadRead),
  }),
});
