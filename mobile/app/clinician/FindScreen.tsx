import { localDate } from '@mendshift/contract/core';
import type { FeedShift } from '@mendshift/contract/shifts';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStrip } from '@/components/ui/DateStrip';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { FeedActions } from '@/features/shifts/components/FeedActions';
import { FeedControls } from '@/features/shifts/components/FeedControls';
import { FeedList } from '@/features/shifts/components/FeedList';
import { FeedMap } from '@/features/shifts/components/FeedMap';
import { FeedNotices } from '@/features/shifts/components/FeedNotices';
import { FilterSheet } from '@/features/shifts/components/FilterSheet';
import { NewShiftsPill } from '@/features/shifts/components/NewShiftsPill';
import { SetupPrompts } from '@/features/shifts/components/SetupPrompts';
import { ShiftPane } from '@/features/shifts/components/ShiftPane';
import { originMoved } from '@/features/shifts/feedOriginSlice';
import { useFeed } from '@/features/shifts/useFeed';
import { VerificationBanner } from '@/features/verification/VerificationBanner';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useNow';
import { useAppDispatch } from '@/redux/hooks';
import { useIsWide } from '@/theme';

export function FindScreen({
  route: { params },
  navigation,
}: ScreenProps<'Find'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const isWide = useIsWide();
  const today = useToday();
  const list = useRef<FlashListRef<FeedShift>>(null);
  const [isFiltering, setIsFiltering] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const day = localDate.safeParse(params?.date).data;
  const setDay = (date: string | null): void =>
    navigation.setParams({ date: date ?? undefined });
  const feed = useFeed(day, () => setDay(null));
  const view = params?.segment === 'map' ? 'map' : 'list';
  const selectedId = isWide ? params?.selected : undefined;
  const isSearching = isSearchOpen || feed.search !== '';
  const setWeek = (): void => go.to('Preferences');

  function open(shiftId: string): void {
    dispatch(originMoved(feed.movedOrigin));
    if (isWide) navigation.setParams({ selected: shiftId });
    else go.to('ShiftDetail', { shiftId, from: feed.movedOrigin && 'feed' });
  }

  const searchField = (
    <SearchField
      label={t('feed.searchHint')}
      value={feed.search}
      onChange={feed.setSearch}
      maxLength={100}
      autoFocus={!isWide}
    />
  );
  const header = (
    <>
      <FeedControls
        feed={feed}
        onOpenFilters={() => setIsFiltering(true)}
        onSetWeek={setWeek}
      />
      <FeedNotices feed={feed} />
      {view === 'list' && <VerificationBanner />}
      {view === 'list' && feed.summary && (
        <SetupPrompts
          summary={feed.summary}
          onAddHome={() => go.to('ProfileSetup')}
          onSetWeek={setWeek}
        />
      )}
    </>
  );
  const results = { feed, header, selectedId, onOpen: open };

  return (
    <Split
      icon="briefcase"
      placeholder={t('shiftDetail.placeholder')}
      detail={
        selectedId && (
          <ShiftPane
            key={selectedId}
            shiftId={selectedId}
            origin={feed.movedOrigin}
          />
        )
      }
    >
      <Screen
        title={t('feed.title')}
        scroll={false}
        actions={
          <FeedActions
            view={view}
            onViewChange={(next) =>
              navigation.setParams({
                segment: next === 'map' ? next : undefined,
              })
            }
            searchField={searchField}
            isSearching={isSearching}
            onToggleSearch={() => {
              setIsSearchOpen(!isSearching);
              feed.setSearch('');
            }}
          />
        }
        header={
          <>
            {isSearching && !isWide && searchField}
            <DateStrip
              from={feed.summary?.today ?? today}
              value={day ?? null}
              marked={feed.summary?.fitDates}
              onChange={setDay}
            />
          </>
        }
      >
        {view === 'map' ? (
          <FeedMap {...results} />
        ) : (
          <FeedList {...results} ref={list} onSetWeek={setWeek} />
        )}
        <NewShiftsPill
          count={feed.newCount}
          onPress={() => {
            feed.refresh();
            list.current?.scrollToTop({ animated: true });
          }}
        />
      </Screen>
      {isFiltering && (
        <FilterSheet feed={feed} onClose={() => setIsFiltering(false)} />
      )}
    </Split>
  );
}
