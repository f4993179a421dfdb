import { shiftTypes } from '@mendshift/contract/core';
import type { Preferences } from '@mendshift/contract/preferences';
import { feedCountLimit, type FeedFilters } from '@mendshift/contract/shifts';
import type { TFunction } from 'i18next';

/** What the filter sheet sets. */
export type Filters = Pick<
  FeedFilters,
  'specialty' | 'type' | 'maxMiles' | 'minRating' | 'from' | 'to'
>;

export function startingFilters(preferences: Preferences): Filters {
  const takesAll = preferences.shiftTypes.length === shiftTypes.length;
  return {
    maxMiles: preferences.maxMiles,
    type: takesAll ? undefined : preferences.shiftTypes,
  };
}

export function countFilters(filters: Filters, hasOrigin: boolean): number {
  return [
    filters.specialty?.length,
    filters.type?.length,
    hasOrigin && filters.maxMiles,
    filters.minRating,
    filters.from ?? filters.to,
  ].filter(Boolean).length;
}

export function countText(count: number, t: TFunction): string {
  return count < feedCountLimit
    ? String(count)
    : t('feed.overLimit', { limit: feedCountLimit });
}
