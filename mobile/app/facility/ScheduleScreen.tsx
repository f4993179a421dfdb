import { localDate } from '@mendshift/contract/core';
import { postingViews, summaryDays } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DateStrip } from '@/components/ui/DateStrip';
import { Fab } from '@/components/ui/Fab';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { useUser } from '@/features/auth/useUser';
import { useSummarizeScheduleQuery } from '@/features/schedule/api';
import { PostingPane } from '@/features/schedule/components/PostingPane';
import { ScheduleList } from '@/features/schedule/components/ScheduleList';
import { ScheduleTiles } from '@/features/schedule/components/ScheduleTiles';
import { ScheduleWeek } from '@/features/schedule/components/ScheduleWeek';
import { VerificationBanner } from '@/features/verification/VerificationBanner';
import { useGo } from '@/hooks/useGo';
import { useToday } from '@/hooks/useNow';
import { useIsWide } from '@/theme';

const wideViews = ['week', ...postingViews] as const;

export function ScheduleScreen({
  route: { params },
  navigation,
}: ScreenProps<'Schedule'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const canPost = useUser().verification === 'verified';
  const summary = useSummarizeScheduleQuery();
  const ownToday = useToday();
  const today = summary.data?.today ?? ownToday;

  const views = isWide ? wideViews : postingViews;
  const view = views.find((name) => name === params?.segment) ?? views[0];
  const date = localDate.safeParse(params?.date).data;
  const selectedId = isWide && view !== 'week' ? params?.selected : undefined;

  const show = (segment: string): void =>
    navigation.setParams({ segment, date: undefined, selected: undefined });
  const moveTo = (day: string | null): void =>
    navigation.setParams({ date: day ?? undefined });
  const openPosting = (shiftId: string): void => go.to('Posting', { shiftId });
  const post = {
    icon: 'plus',
    label: t('schedule.post'),
    onPress: () => go.to('PostShift', { date }),
  } as const;

  const viewPicker = (
    <Segments
      label={t('schedule.views.label')}
      options={views.map((value) => ({
        value,
        label: t(`schedule.views.${value}`),
      }))}
      value={view}
      onChange={show}
      fill={!isWide}
    />
  );
  const header = summary.data && (
    <>
      <VerificationBanner />
      <ScheduleTiles
        summary={summary.data}
        inOneRow={view === 'week'}
        onOpenPlaces={() => show('open')}
        onApplicants={() => go.to('Applicants', { segment: 'applied' })}
        onTimesheets={() => go.to('Applicants', { segment: 'timesheets' })}
      />
      {!isWide && !date && viewPicker}
    </>
  );

  return (
    <Split
      detail={
        selectedId && <PostingPane key={selectedId} shiftId={selectedId} />
      }
      placeholder={view === 'week' ? undefined : t('schedule.posting.choose')}
    >
      <Screen
        title={t('schedule.title')}
        scroll={false}
        width={isWide ? 'full' : 'page'}
        header={
          isWide ? (
            viewPicker
          ) : (
            <DateStrip
              from={today}
              days={summaryDays}
              marked={summary.data?.workingDates}
              value={date ?? null}
              onChange={moveTo}
            />
          )
        }
        actions={canPost && isWide && <Button {...post} size="small" />}
        fab={canPost && !isWide && <Fab {...post} />}
      >
        <QueryState query={summary}>
          {() =>
            view === 'week' ? (
              <ScheduleWeek
                date={date ?? today}
                today={today}
                header={header}
                onMove={moveTo}
                onOpen={openPosting}
                onPost={(day) => go.to('PostShift', { date: day })}
              />
            ) : (
              <ScheduleList
                date={isWide ? undefined : date}
                view={view}
                today={today}
                header={header}
                selectedId={selectedId}
                onOpen={
                  isWide
                    ? (selected) => navigation.setParams({ selected })
                    : openPosting
                }
                onRefresh={summary.refetch}
              />
            )
          }
        </QueryState>
      </Screen>
    </Split>
  );
}
