import type { LocalMoment } from '@mendshift/contract/core';
import type { Timesheet } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { ClockChangeNote } from './ClockChangeNote';
import { HoursTiles } from './HoursTiles';
import { ProgressCard } from './ProgressCard';
import { RejectionNote } from './RejectionNote';
import { VersusSchedule } from './VersusSchedule';

function Entry({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactNode {
  return (
    <Row>
      <InfoRow icon={icon} grow>
        {label}
      </InfoRow>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

/** A timesheet that can be read but not changed. */
export function TimesheetRecord({ sheet }: { sheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const clock = (moment: LocalMoment): string =>
    moment.date === sheet.day.date
      ? format.clock(moment)
      : format.moment(moment);
  return (
    <>
      <RejectionNote sheet={sheet} />
      <Card gap="md">
        <Entry
          icon="log-in"
          label={t('timesheets.clockIn')}
          value={clock(sheet.localClockIn)}
        />
        <Entry
          icon="log-out"
          label={t('timesheets.clockOut')}
          value={clock(sheet.localClockOut)}
        />
        <Entry
          icon="coffee"
          label={t('timesheets.break')}
          value={format.duration(sheet.breakMin)}
        />
        <Row>
          <VersusSchedule sheet={sheet} />
        </Row>
        {sheet.notes ? (
          <>
            <Divider />
            <InfoRow icon="message-square" color="text" iconColor="quiet">
              {sheet.notes}
            </InfoRow>
          </>
        ) : null}
      </Card>
      <HoursTiles figures={sheet} hourlyRate={sheet.day.hourlyRate} />
      <ClockChangeNote from={sheet.localClockIn} to={sheet.localClockOut} />
      <ProgressCard sheet={sheet} />
    </>
  );
}
