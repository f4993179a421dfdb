import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/useFormat';
import { dayLooks, dayState } from '../helpers/looks';
import { AnswerButtons } from './AnswerButtons';
import { DayTags } from './DayTags';
import { FollowUpButtons, needsFollowUp } from './FollowUpButtons';
import { WorkHeading } from './WorkHeading';

interface BookingCardProps {
  booking: Booking;
  selected: boolean;
  onPress: () => void;
}

function footerOf(booking: Booking): ReactNode {
  if (booking.can.reportLate)
    return <AnswerButtons day={booking} size="small" />;
  return (
    needsFollowUp(booking) && <FollowUpButtons booking={booking} size="small" />
  );
}

export function BookingCard({ booking, ...card }: BookingCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { phase, pay, reminders, arrivalNotes, daysCancelled, can } = booking;
  const isPaid = pay !== null && booking.timesheet !== null;
  const times = reminders.map(
    (due) => `${format.weekday(due.date)} ${format.clock(due)}`,
  );
  return (
    <Card
      {...card}
      tone={phase === 'worked' ? undefined : dayLooks[dayState(booking)].tone}
      footer={footerOf(booking)}
    >
      <WorkHeading
        work={booking}
        when={format.when(booking)}
        amount={isPaid ? format.money(pay) : undefined}
      >
        <DayTags day={booking} />
        {booking.shift.type === 'full_time' && (
          <Tag icon="briefcase" label={t('myShifts.booking.firstDay')} />
        )}
      </WorkHeading>
      {daysCancelled > 1 && (
        <InfoRow icon="repeat">
          {t('myShifts.booking.alsoCancelled', { count: daysCancelled - 1 })}
        </InfoRow>
      )}
      {can.reportLate && arrivalNotes ? (
        <InfoRow icon="info" numberOfLines={2}>
          {arrivalNotes}
        </InfoRow>
      ) : null}
      {times.length > 0 && (
        <InfoRow icon="bell">
          {t('reminders.times', {
            count: times.length,
            earlier: times.slice(0, -1).join(', '),
            last: times.at(-1),
          })}
        </InfoRow>
      )}
    </Card>
  );
}
