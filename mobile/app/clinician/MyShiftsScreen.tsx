import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import {
  followTheClock,
  useSummarizeMyShiftsQuery,
} from '@/features/applications/api';
import { ApplicationCard } from '@/features/applications/components/ApplicationCard';
import { ApplicationPane } from '@/features/applications/components/ApplicationPane';
import { BookingPane } from '@/features/applications/components/BookingPane';
import { EarningsTiles } from '@/features/applications/components/EarningsTiles';
import {
  SegmentList,
  segments,
  type Opener,
} from '@/features/applications/components/SegmentList';
import { ShiftPane } from '@/features/shifts/components/ShiftPane';
import { useGo } from '@/hooks/useGo';
import { space, useIsWide } from '@/theme';

/** `selected` is a kind of record and its id, as in `booking.<id>`. */
function paneOf(selected = ''): ReactNode {
  const [kind, id] = selected.split('.');
  if (!id) return null;
  if (kind === 'shift') return <ShiftPane key={id} shiftId={id} />;
  return kind === 'booking' ? (
    <BookingPane key={id} bookingId={id} />
  ) : (
    <ApplicationPane key={id} applicationId={id} />
  );
}

export function MyShiftsScreen({
  route: { params },
  navigation,
}: ScreenProps<'MyShifts'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const { data: summary, refetch } = useSummarizeMyShiftsQuery(
    undefined,
    followTheClock,
  );
  const segment =
    segments.find((name) => name === params?.segment) ?? 'upcoming';
  const selected = isWide ? params?.selected : undefined;

  const opens: Opener = (kind, id) => ({
    selected: selected === `${kind}.${id}`,
    onPress: () => {
      if (isWide) navigation.setParams({ selected: `${kind}.${id}` });
      else if (kind === 'shift') go.to('ShiftDetail', { shiftId: id });
      else if (kind === 'booking') go.to('Booking', { bookingId: id });
      else go.to('Application', { applicationId: id });
    },
  });

  const offers = segment === 'upcoming' ? (summary?.offers ?? []) : [];
  const header =
    offers.length > 0
      ? offers.map((offer) => (
          <ApplicationCard
            key={offer.id}
            application={offer}
            {...opens('application', offer.id)}
          />
        ))
      : segment === 'completed' &&
        summary &&
        summary.counts.completed > 0 && <EarningsTiles summary={summary} />;

  return (
    <Split detail={paneOf(selected)} placeholder={t('myShifts.choose')}>
      <Screen title={t('myShifts.title')} scroll={false}>
        <Column style={styles.segments}>
          <Segments
            label={t('myShifts.title')}
            options={segments.map((value) => ({
              value,
              label: t(`myShifts.segments.${value}`),
              count: summary?.counts[value],
            }))}
            value={segment}
            onChange={(chosen) =>
              navigation.setParams({ segment: chosen, selected: undefined })
            }
          />
        </Column>
        <SegmentList
          key={segment}
          segment={segment}
          header={header}
          opens={opens}
          onRefresh={refetch}
        />
      </Screen>
    </Split>
  );
}

const styles = StyleSheet.create({
  segments: { paddingTop: space.md, paddingBottom: space.xs },
});
