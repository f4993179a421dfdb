import type { FeedShift } from '@mendshift/contract/shifts';
import { useEffect, useMemo } from 'react';
import type { PagedQuery } from '@/components/ui/PagedList';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { isOffline } from '@/services/api';
import { feedLoaded } from './lastFeedSlice';

export interface Staleness {
  loadedAt: number;
  isOffline: boolean;
}

interface ShownFeed {
  list: PagedQuery<FeedShift>;
  staleness?: Staleness;
}

/** Keeps the live feed on the device, and stands the kept one in for it when offline. */
export function useLastFeed(
  live: PagedQuery<FeedShift> & { fulfilledTimeStamp?: number },
  mayKeep: boolean,
): ShownFeed {
  const dispatch = useAppDispatch();
  const last = useAppSelector((state) => state.lastFeed);
  const isConnected = useAppSelector((state) => state.api.config.online);
  const clockOffsetMs = useAppSelector((state) => state.device.clockOffsetMs);
  const kept = useMemo(
    () => last.items && { pages: [{ items: last.items, nextCursor: null }] },
    [last.items],
  );
  const items = live.currentData?.pages[0]?.items;
  const liveAt =
    live.fulfilledTimeStamp && live.fulfilledTimeStamp + clockOffsetMs;

  useEffect(() => {
    if (items && mayKeep) dispatch(feedLoaded({ items, loadedAt: liveAt }));
  }, [dispatch, items, liveAt, mayKeep]);

  const offline = !isConnected || isOffline(live.error);
  if (!offline && !(items && live.error)) return { list: live };

  const loadedAt = items ? liveAt : last.loadedAt;
  return {
    list: items ? live : { ...live, currentData: kept, hasNextPage: false },
    staleness: loadedAt ? { loadedAt, isOffline: offline } : undefined,
  };
}
