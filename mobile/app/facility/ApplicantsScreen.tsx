import { openStatuses } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { ApplicantPane } from '@/features/applicants/components/ApplicantPane';
import { WaitingList } from '@/features/applicants/components/WaitingList';
import { useSummarizeScheduleQuery } from '@/features/schedule/api';
import { TimesheetPane } from '@/features/timesheets/components/TimesheetPane';
import { TimesheetQueue } from '@/features/timesheets/components/TimesheetQueue';
import { useGo } from '@/hooks/useGo';
import { useIsWide } from '@/theme';

export function ApplicantsScreen({
  route: { params },
  navigation,
}: ScreenProps<'Applicants'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const isWide = useIsWide();
  const { data: summary, refetch } = useSummarizeScheduleQuery();
  const showsTimesheets = params?.segment === 'timesheets';
  const selected = isWide ? params?.selected : undefined;
  const select = isWide
    ? (id: string) => navigation.setParams({ selected: id })
    : undefined;
  const show = (segment: string): void =>
    navigation.setParams({ segment, selected: undefined });

  const waiting = Object.values(summary?.applicants ?? {}).reduce(
    (sum, count) => sum + count,
    0,
  );
  const header = (
    <Segments
      label={t('applicants.segments.label')}
      options={[
        { value: 'all', label: t('applicants.title'), count: waiting },
        {
          value: 'timesheets',
          label: t('applicants.segments.timesheets'),
          count: summary?.timesheetsWaiting,
        },
      ]}
      value={showsTimesheets ? 'timesheets' : 'all'}
      onChange={show}
      fill
    />
  );

  return (
    <Split
      icon={showsTimesheets ? 'file-text' : 'user'}
      detail={
        selected &&
        (showsTimesheets ? (
          <TimesheetPane key={selected} bookingId={selected} />
        ) : (
          <ApplicantPane key={selected} applicationId={selected} />
        ))
      }
      placeholder={t(
        showsTimesheets ? 'applicants.chooseTimesheet' : 'applicants.choose',
      )}
    >
      <Screen title={t('applicants.title')} scroll={false}>
        {showsTimesheets ? (
          <TimesheetQueue
            header={header}
            selectedId={selected}
            onOpen={select}
          />
        ) : (
          <WaitingList
            header={header}
            status={openStatuses.find((status) => status === params?.segment)}
            onFilter={show}
            selectedId={selected}
            onOpen={
              select ??
              ((applicationId) => go.to('Applicant', { applicationId }))
            }
            onOpenPosting={(shiftId) => go.to('Posting', { shiftId })}
            onRefresh={refetch}
          />
        )}
      </Screen>
    </Split>
  );
}
