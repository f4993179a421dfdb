import type { FeedShift } from '@mendshift/contract/shifts';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { itemsOf } from '@/services/api';
import { countText } from '../helpers/filters';
import type { Feed } from '../useFeed';
import { FeedSuggestions } from './FeedSuggestions';
import { ShiftCard } from './ShiftCard';

export interface FeedViewProps {
  feed: Feed;
  header: ReactNode;
  selectedId: string | undefined;
  onOpen: (shiftId: string) => void;
}

interface FeedListProps extends FeedViewProps {
  onSetWeek: () => void;
  ref: Ref<FlashListRef<FeedShift>>;
}

export function FeedList({
  feed,
  header,
  selectedId,
  onOpen,
  onSetWeek,
  ref,
}: FeedListProps): ReactNode {
  const { t } = useTranslation();
  const { summary } = feed;
  const isByFit =
    feed.sort === 'match' && summary?.hasWindows && summary.origin !== null;
  // Suggestions speak of her whole week at home, and go where the fits run out.
  const suggests =
    isByFit &&
    !feed.staleness &&
    !feed.movedOrigin &&
    !feed.query.q &&
    !feed.query.from;
  const lastFit = itemsOf(feed.list.currentData)
    .filter((shift) => shift.match.matches)
    .at(-1);

  function sectionOf({ match }: FeedShift): string | undefined {
    if (!summary || feed.staleness) return undefined;
    if (!isByFit)
      return `${t('feed.sections.all')} · ${countText(summary.total, t)}`;
    return match.matches
      ? `${t('feed.sections.fits')} · ${countText(summary.fits, t)}`
      : t('feed.sections.close');
  }

  return (
    <PagedList
      ref={ref}
      query={feed.list}
      onRefresh={feed.refresh}
      keyOf={(shift) => shift.id}
      sectionOf={sectionOf}
      header={
        <>
          {header}
          {suggests && summary.fits === 0 && !lastFit && <FeedSuggestions />}
        </>
      }
      renderItem={(shift) => (
        <>
          <ShiftCard
            shift={shift}
            selected={shift.id === selectedId}
            onPress={() => onOpen(shift.id)}
          />
          {suggests && shift === lastFit && <FeedSuggestions />}
        </>
      )}
      empty={
        feed.isNarrowed ? (
          <EmptyState
            icon="sliders"
            title={t('feed.empty.filtered')}
            message={t('feed.empty.filteredHint')}
            action={{ label: t('feed.filters.reset'), onPress: feed.reset }}
          />
        ) : (
          <EmptyState
            icon="search"
            title={t('feed.empty.none')}
            message={t('feed.empty.noneHint')}
            action={{ label: t('feed.notices.setWeek'), onPress: onSetWeek }}
          />
        )
      }
    />
  );
}
