import type { FeedPin } from '@mendshift/contract/shifts';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ShiftMap } from '@/features/places/components/ShiftMap';
import { useFormat } from '@/hooks/useFormat';
import { makeStyles, space } from '@/theme';
import { useListFeedInfiniteQuery, useListPinsQuery } from '../api';
import type { FeedViewProps } from './FeedList';
import { ShiftCard } from './ShiftCard';

export function FeedMap({ header, ...view }: FeedViewProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { feed } = view;
  const query = useListPinsQuery({ query: feed.query });
  const [tappedIds, setTappedIds] = useState<string[]>([]);
  const facilities = query.data?.items;
  const tapped =
    facilities?.filter((pin) => tappedIds.includes(pin.facilityId)) ?? [];
  const pins = useMemo(
    () =>
      facilities?.map(
        ({ facilityId, name, lat, lng, count, hourlyRate, salaryMax }) => ({
          id: facilityId,
          title: name,
          label: format.shortMoney(hourlyRate ?? salaryMax ?? 0),
          lat,
          lng,
          count,
        }),
      ),
    [facilities, format],
  );

  return (
    <>
      <Column style={styles.header}>
        {header}
        {pins?.length === 0 &&
          (feed.isNarrowed ? (
            <Banner
              icon="sliders"
              title={t('feed.empty.filtered')}
              action={{ label: t('feed.filters.reset'), onPress: feed.reset }}
            />
          ) : (
            <Banner icon="search" title={t('feed.empty.none')} />
          ))}
      </Column>
      <View style={styles.map}>
        {/* The last pins stay while new ones load, so that the map is not drawn again. */}
        <QueryState query={{ ...query, currentData: pins }}>
          {(shown) => (
            <ShiftMap
              pins={shown}
              home={feed.summary?.origin ?? undefined}
              homeKind={feed.movedOrigin ? 'elsewhere' : 'home'}
              radiusMiles={feed.filters.maxMiles}
              selectedId={tapped[0]?.facilityId}
              onSelect={setTappedIds}
            />
          )}
        </QueryState>
      </View>
      {tapped.length > 0 && (
        <PinnedShifts
          {...view}
          pins={tapped}
          onClose={() => setTappedIds([])}
        />
      )}
    </>
  );
}

interface PinnedShiftsProps extends Omit<FeedViewProps, 'header'> {
  pins: FeedPin[];
  onClose: () => void;
}

function PinnedShifts({
  feed,
  pins,
  selectedId,
  onOpen,
  onClose,
}: PinnedShiftsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = pins.reduce((sum, pin) => sum + pin.count, 0);
  const shifts = useListFeedInfiniteQuery({
    query: {
      ...feed.query,
      sort: feed.sort,
      facilityId: pins.map((pin) => pin.facilityId),
    },
  });
  return (
    <View style={[styles.drawer, count > 1 && styles.tallDrawer]}>
      <Column style={styles.drawerTitle}>
        <SectionLabel>{t('feed.pinned', { count })}</SectionLabel>
        <IconButton
          icon="x"
          size="small"
          label={t('kit.close')}
          onPress={onClose}
        />
      </Column>
      <PagedList
        query={shifts}
        keyOf={(shift) => shift.id}
        renderItem={(shift) => (
          <ShiftCard
            shift={shift}
            selected={shift.id === selectedId}
            onPress={() => onOpen(shift.id)}
          />
        )}
        empty={<Banner title={t('feed.empty.none')} />}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { gap: space.sm, paddingVertical: space.md },
  map: { flex: 1 },
  drawer: {
    height: 210,
    maxHeight: '55%',
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  tallDrawer: { height: 290 },
  drawerTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
