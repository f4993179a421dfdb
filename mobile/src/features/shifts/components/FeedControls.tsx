import { feedSorts } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { Menu } from '@/components/ui/Menu';
import { ScrollRow } from '@/components/ui/ScrollRow';
import type { Feed } from '../useFeed';

interface FeedControlsProps {
  feed: Feed;
  onOpenFilters: () => void;
  onSetWeek: () => void;
}

export function FeedControls({
  feed,
  onOpenFilters,
  onSetWeek,
}: FeedControlsProps): ReactNode {
  const { t } = useTranslation();
  const { filterCount, nearMe } = feed;
  const sort = t(`feed.sorts.${feed.sort}`);
  const sorts = feedSorts.filter(
    (option) => option !== 'distance' || feed.summary?.origin !== null,
  );
  return (
    <ScrollRow>
      <Chip
        icon="sliders"
        label={
          filterCount > 0
            ? t('feed.filters.counted', { count: filterCount })
            : t('feed.filters.title')
        }
        onPress={onOpenFilters}
      />
      <Menu
        anchor={(open) => (
          <Chip
            label={sort}
            aria-label={t('feed.sortBy', { sort })}
            trailingIcon="chevron-down"
            onPress={open}
          />
        )}
        items={sorts.map((option) => ({
          label: t(`feed.sorts.${option}`),
          selected: option === feed.sort,
          onPress: () => feed.setSort(option),
        }))}
      />
      <Chip
        role="checkbox"
        icon="navigation"
        label={t('feed.nearMe')}
        selected={nearMe.status === 'on'}
        loading={nearMe.status === 'locating'}
        onPress={nearMe.toggle}
      />
      <Chip icon="calendar" label={t('feed.myWeek')} onPress={onSetWeek} />
    </ScrollRow>
  );
}
