import type { PostingDetail } from '@mendshift/contract/schedule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Segments';
import { TimesheetQueue } from '@/features/timesheets/components/TimesheetQueue';
import { useGo } from '@/hooks/useGo';
import { Funnel } from './Funnel';
import { PostingPeople } from './PostingPeople';
import { PostingPrompts } from './PostingPrompts';
import { PostingSummary } from './PostingSummary';

const segments = ['applicants', 'booked', 'timesheets'] as const;

interface PostingBodyProps {
  posting: PostingDetail;
  segment: string | undefined;
  onSegment: (segment: string) => void;
  /** The application or timesheet that is open in the side panel. */
  selectedId?: string;
  /** Without it, each opens on its own screen. */
  onSelect?: (id: string) => void;
  onRefresh: () => unknown;
}

export function PostingBody({
  posting,
  segment: wanted,
  onSegment,
  selectedId,
  onSelect,
  onRefresh,
}: PostingBodyProps): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { shift, applicantCount, timesheetsWaiting } = posting;
  // Chosen once, so that the list doesn't switch by itself when the last applicant is answered.
  const [opening] = useState<'applicants' | 'booked'>(
    applicantCount === 0 && shift.filled > 0 ? 'booked' : 'applicants',
  );
  const offered = segments.filter(
    (name) => name !== 'timesheets' || shift.type !== 'full_time',
  );
  const segment = offered.find((name) => name === wanted) ?? opening;
  const counts = {
    applicants: applicantCount,
    booked: shift.filled,
    timesheets: timesheetsWaiting,
  };

  const header = (
    <>
      <PostingSummary posting={posting} />
      <PostingPrompts posting={posting} />
      <Funnel posting={posting} />
      <Segments
        label={t('schedule.posting.segments.label')}
        options={offered.map((value) => ({
          value,
          label: t(`schedule.posting.segments.${value}`),
          count: counts[value],
        }))}
        value={segment}
        onChange={onSegment}
        fill
      />
    </>
  );

  if (segment === 'timesheets')
    return (
      <TimesheetQueue
        shiftId={shift.id}
        header={header}
        selectedId={selectedId}
        onOpen={onSelect}
      />
    );
  return (
    <PostingPeople
      posting={posting}
      group={segment}
      header={header}
      selectedId={selectedId}
      onOpen={
        onSelect ?? ((applicationId) => go.to('Applicant', { applicationId }))
      }
      onRefresh={onRefresh}
    />
  );
}
