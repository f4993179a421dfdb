import type { TimesheetPage } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { useUser } from '@/features/auth/useUser';
import { useGo } from '@/hooks/useGo';
import { useGetTimesheetQuery } from '../api';
import { DecisionButtons } from './DecisionButtons';
import { TimesheetForm } from './TimesheetForm';
import { TimesheetRecord } from './TimesheetRecord';
import { WorkedDayCard } from './WorkedDayCard';

function NoTimesheet({
  page: { day, blocked },
  forFacility,
}: {
  page: TimesheetPage;
  forFacility: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (blocked && blocked !== 'timesheet_not_due')
    return (
      <EmptyState
        icon="slash"
        tone="neutral"
        title={t('timesheets.none.closedTitle')}
        message={t(`refusals.${blocked}`)}
      />
    );
  const message = forFacility
    ? t('timesheets.none.forFacility', { name: day.clinicianName })
    : t('refusals.timesheet_not_due');
  return (
    <EmptyState
      icon="file-text"
      title={t('timesheets.none.title')}
      message={message}
    />
  );
}

/** One booked day's timesheet, for either side: the form while she can fill it in, and otherwise the record. */
export function TimesheetPane({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const forFacility = useUser().role === 'facility';
  const query = useGetTimesheetQuery(
    { params: { id: bookingId } },
    { refetchOnMountOrArgChange: true },
  );

  function nextStep({
    day: { applicationId },
    timesheet,
    canReview,
  }: TimesheetPage): ReactNode {
    if (canReview)
      return (
        <Button
          icon="star"
          label={t('timesheets.rate')}
          onPress={() => go.to('Review', { applicationId })}
        />
      );
    return (
      forFacility &&
      timesheet?.status === 'submitted' && <DecisionButtons sheet={timesheet} />
    );
  }

  return (
    <QueryState query={query}>
      {(page) =>
        forFacility || page.blocked ? (
          <Pane footer={nextStep(page)} onRefresh={query.refetch}>
            <WorkedDayCard day={page.day} forFacility={forFacility} />
            {page.timesheet && page.timesheet.status !== 'draft' ? (
              <TimesheetRecord sheet={page.timesheet} />
            ) : (
              <NoTimesheet page={page} forFacility={forFacility} />
            )}
          </Pane>
        ) : (
          <TimesheetForm page={page} />
        )
      }
    </QueryState>
  );
}
