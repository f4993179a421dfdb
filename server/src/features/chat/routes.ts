import { chatRoutes } from '@mendshift/contract/chat';
import { serve } from '#platform/http/serve';
import { countUnreadThreads, listThreads } from './list-threads';
import { loadThread } from './load-threads';
import { markThreadRead } from './mark-read';
import { listMessages } from './messages';
import { openThread } from './open-thread';
import { partyOf } from './sides';

export const routes = [
  serve(chatRoutes.listThreads, listThreads),
  serve(chatRoutes.countUnreadThreads, countUnreadThreads),
  serve(chatRoutes.openThread, openThread),
  serve(chatRoutes.getThread, ({ params, caller }, { db }) =>
    loadThread(db, partyOf(caller), params.id),
  ),
  serve(chatRoutes.listMessages, listMessages),
  serve(chatRoutes.markThreadRead, markThreadRead),
];
