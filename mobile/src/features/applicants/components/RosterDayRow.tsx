import type { RosterDay } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import type { ApplicantActions } from '../useApplicantActions';
import { AttendanceTag } from './AttendanceTag';

const looks = {
  mark_no_show: { variant: 'danger', icon: 'user-x' },
  undo_no_show: { variant: 'secondary', icon: 'rotate-ccw' },
  repost: { variant: 'primary', icon: 'zap' },
} as const;

interface RosterDayProps {
  day: RosterDay;
  actions: ApplicantActions;
}

export function DayButton({ day, actions }: RosterDayProps): ReactNode {
  const { t } = useTranslation();
  const { action } = day;
  if (!action) return null;
  return (
    <Button
      {...looks[action]}
      size="small"
      label={t(`applicants.${action}.action`)}
      loading={actions.pending === day.bookingId}
      onPress={() => void actions.onDay[action](day)}
      grow
    />
  );
}

export function RosterDayRow({ day, actions }: RosterDayProps): ReactNode {
  const format = useFormat();
  return (
    <Stack gap="xs" role="group" aria-label={format.day(day.date)}>
      <ListRow
        title={format.day(day.date)}
        subtitle={format.hours(day)}
        trailing={<AttendanceTag day={day} />}
      />
      <DayButton day={day} actions={actions} />
    </Stack>
  );
}
