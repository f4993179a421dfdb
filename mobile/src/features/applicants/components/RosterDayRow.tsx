import type { RosterDay } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { ApplicantActions } from '../useApplicantActions';
import { AttendanceTag } from './AttendanceTag';

const variants = {
  mark_no_show: 'danger',
  undo_no_show: 'secondary',
  repost: 'primary',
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
      variant={variants[action]}
      size="small"
      label={t(`applicants.${action}.action`)}
      loading={actions.pending === day.bookingId}
      onPress={() => void actions.onDay[action](day)}
    />
  );
}

export function RosterDayRow({ day, actions }: RosterDayProps): ReactNode {
  const format = useFormat();
  const tag = <AttendanceTag day={day} />;

  return (
    <>
      <Divider />
      <Row role="group" aria-label={format.day(day.date)}>
        <Stack gap="xs" grow>
          <Row wrap>
            <Text variant="label">{format.day(day.date)}</Text>
            {day.action && tag}
          </Row>
          <Text variant="caption" color="quiet">
            {format.hours(day)}
          </Text>
        </Stack>
        {day.action ? <DayButton day={day} actions={actions} /> : tag}
      </Row>
    </>
  );
}
