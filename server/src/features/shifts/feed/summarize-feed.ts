import type { FeedFilters, FeedSummary } from '@mendshift/contract/shifts';
import {
  countFitsByDate,
  countPostings,
  totalOf,
} from '#features/matching/counts';
import type { Caller, Services } from '#platform/services';
import { localMoment } from '#platform/zones';
import { readSearch } from './read-search';

export async function summarizeFeed(
  services: Services,
  caller: Caller,
  query: FeedFilters,
): Promise<FeedSummary> {
  const search = await readSearch(services, caller.id, query);
  const { from, to, ...undated } = search.filters;
  const [total, days] = await Promise.all([
    countPostings(services.db, search),
    countFitsByDate(services.db, { ...search, filters: undated }),
  ]);
  return {
    total,
    fits: totalOf(
      days.filter(({ date }) => date >= (from ?? date) && date <= (to ?? date)),
    ),
    today: localMoment(search.now, caller.timeZone).date,
    fitDates: days.map(({ date }) => date),
    origin: search.origin,
    hasHome: search.hasHome,
    hasWindows: search.seeker.windows.length > 0,
  };
}
