import { feedRoutes } from '@mendshift/contract/shifts';
import { countFits, countPostings } from '#features/matching/counts';
import { suggestChanges } from '#features/matching/suggest';
import { loadSeeker } from '#features/preferences/seeker';
import { serve } from '#platform/http/serve';
import { localMoment } from '#platform/zones';
import { getShiftDetail } from './detail';
import { listFeed } from './list-feed';
import { listPins } from './list-pins';
import { readSearch } from './read-search';
import { listSaved, saveShift, unsaveShift } from './saved';
import { summarizeFeed } from './summarize-feed';

export const routes = [
  serve(feedRoutes.listFeed, ({ caller, query }, services) =>
    listFeed(services, caller.id, query),
  ),
  serve(feedRoutes.summarizeFeed, ({ caller, query }, services) =>
    summarizeFeed(services, caller, query),
  ),
  serve(feedRoutes.countFeed, async ({ caller, query }, services) => ({
    total: await countPostings(
      services.db,
      await readSearch(services, caller.id, query),
    ),
  })),
  serve(feedRoutes.listPins, async ({ caller, query }, services) => ({
    items: await listPins(
      services.db,
      await readSearch(services, caller.id, query),
    ),
  })),
  serve(feedRoutes.listSuggestions, async ({ caller }, { db, clock }) => {
    const now = clock.now();
    const today = localMoment(now, caller.timeZone).date;
    return {
      items: await suggestChanges(
        db,
        await loadSeeker(db, caller.id),
        now,
        today,
      ),
    };
  }),
  serve(feedRoutes.previewFits, async ({ caller, body }, { db, clock }) => {
    const seeker = { ...(await loadSeeker(db, caller.id)), ...body };
    return {
      fits: await countFits(db, seeker, clock.now()),
      hasHome: seeker.origin !== null,
    };
  }),
  serve(feedRoutes.getShift, ({ caller, params, query }, services) =>
    getShiftDetail(services, caller, params.id, query),
  ),
  serve(feedRoutes.saveShift, ({ caller, params }, services) =>
    saveShift(services, caller.id, params.id),
  ),
  serve(feedRoutes.unsaveShift, ({ caller, params }, services) =>
    unsaveShift(services, caller.id, params.id),
  ),
  serve(feedRoutes.listSaved, ({ caller, query }, services) =>
    listSaved(services, caller.id, query),
  ),
];
