import type { Timesheet } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { stateLooks } from '../helpers/looks';
import { DecisionButtons } from './DecisionButtons';
import { VersusSchedule } from './VersusSchedule';

interface TimesheetCardProps {
  sheet: Timesheet;
  selected: boolean;
  onPress: () => void;
}

export function TimesheetCard({
  sheet,
  selected,
  onPress,
}: TimesheetCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, status, breakMin, notes, reason } = sheet;
  const isWaiting = status === 'submitted';
  const times = format.hours({
    ...day,
    startTime: sheet.localClockIn.time,
    endTime: sheet.localClockOut.time,
  });
  return (
    <Card
      selected={selected}
      onPress={onPress}
      footer={isWaiting && <DecisionButtons sheet={sheet} size="small" />}
    >
      <Row gap="md">
        <Avatar name={day.clinicianName} />
        <Stack gap="none" grow>
          <Text variant="heading">{day.clinicianName}</Text>
          <Text color="quiet">{`${day.discipline} · ${format.day(day.date)}`}</Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text variant="figure">
            {t('timesheets.queue.hours', { hours: sheet.hours.toFixed(2) })}
          </Text>
          <Text variant="caption" color="quiet">
            {format.exactMoney(sheet.pay)}
          </Text>
        </Stack>
      </Row>
      <InfoRow icon="clock">
        {t(
          breakMin > 0
            ? 'timesheets.queue.withBreak'
            : 'timesheets.queue.noBreak',
          { times, minutes: breakMin },
        )}
      </InfoRow>
      {notes ? (
        <InfoRow icon="message-square" numberOfLines={2}>
          {notes}
        </InfoRow>
      ) : null}
      {status === 'rejected' && (
        <InfoRow
          icon={stateLooks.rejected.icon}
          color="danger"
          numberOfLines={2}
        >
          {reason}
        </InfoRow>
      )}
      <Row wrap>
        {!isWaiting && (
          <Tag
            {...stateLooks[status]}
            label={t(`timesheets.statuses.${status}`)}
          />
        )}
        {isWaiting && reason !== null && (
          <Tag
            tone="info"
            icon="edit-2"
            label={t('timesheets.queue.corrected')}
          />
        )}
        <VersusSchedule sheet={sheet} />
      </Row>
    </Card>
  );
}
