import type {
  FeedFilters,
  FeedShift,
  FeedSort,
  FeedSummary,
} from '@mendshift/contract/shifts';
import { useState } from 'react';
import type { PagedQuery } from '@/components/ui/PagedList';
import { useGetPreferencesQuery } from '@/features/preferences/api';
import { useDebounced } from '@/hooks/useDebounced';
import { useAppDispatch } from '@/redux/hooks';
import { api, itemsOf } from '@/services/api';
import { useListFeedInfiniteQuery, useSummarizeFeedQuery } from './api';
import type { Origin } from './feedOriginSlice';
import { countFilters, type Filters } from './helpers/filters';
import { useFilters } from './useFilters';
import { useLastFeed, type Staleness } from './useLastFeed';
import { useNearMe, type NearMe } from './useNearMe';
import { useNewShifts } from './useNewShifts';

export interface Feed {
  list: PagedQuery<FeedShift>;
  summary?: FeedSummary;
  staleness?: Staleness;
  /** Set while distances are not from home. */
  movedOrigin?: Origin;
  /** Everything that narrows the list: filters, day, search and origin. */
  query: FeedFilters;
  /** What `query` would be once the filter sheet applied these. */
  queryWith: (filters: Filters) => FeedFilters;
  filters: Filters;
  filterCount: number;
  isNarrowed: boolean;
  setFilters: (filters: Filters) => void;
  reset: () => void;
  sort: FeedSort;
  setSort: (sort: FeedSort) => void;
  search: string;
  setSearch: (text: string) => void;
  nearMe: NearMe;
  newCount: number;
  refresh: () => unknown;
}

/** The state of the Find screen. `day` is the date strip's, which the screen keeps in its address. */
export function useFeed(day: string | undefined, clearDay: () => void): Feed {
  const dispatch = useAppDispatch();
  const preferences = useGetPreferencesQuery();
  const [filters, setFilters] = useFilters(preferences.data);
  const [sort, setSort] = useState<FeedSort>('match');
  const [search, setSearch] = useState('');
  const nearMe = useNearMe();
  const q = useDebounced(search.trim()) || undefined;

  const movesDates = (next: Filters): boolean =>
    next.from !== filters.from || next.to !== filters.to;
  const queryWith = (next: Filters): FeedFilters => ({
    ...next,
    ...(day && !movesDates(next) ? { from: day, to: day } : {}),
    ...nearMe.point,
    q,
  });
  const query = queryWith(filters);

  const skip = !preferences.data;
  const live = useListFeedInfiniteQuery(
    { query: { ...query, sort } },
    { skip },
  );
  const { data: summary } = useSummarizeFeedQuery({ query }, { skip });
  const { error, isFetching, refetch } = skip ? preferences : live;
  const shown = useLastFeed(
    { ...live, error, isFetching, refetch },
    !q && !nearMe.point,
  );
  const newShifts = useNewShifts(itemsOf(live.currentData));
  const filterCount = countFilters(filters, summary?.origin !== null);

  return {
    ...shown,
    summary,
    movedOrigin:
      summary?.origin && summary.origin.kind !== 'home'
        ? summary.origin
        : undefined,
    query,
    queryWith,
    filters,
    filterCount,
    isNarrowed: filterCount > 0 || Boolean(day ?? q),
    setFilters: (next) => {
      if (movesDates(next)) clearDay();
      setFilters(next);
    },
    reset: () => {
      setFilters({});
      setSearch('');
      clearDay();
    },
    sort,
    setSort,
    search,
    setSearch,
    nearMe,
    newCount: newShifts.count,
    refresh: () => {
      newShifts.clear();
      dispatch(api.util.invalidateTags(['feed']));
      return refetch();
    },
  };
}
