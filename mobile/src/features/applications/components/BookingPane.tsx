import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useGo } from '@/hooks/useGo';
import { useGetBookingQuery } from '../api';
import { AnswerButtons, canAnswer } from './AnswerButtons';
import { ArrivalCard } from './ArrivalCard';
import { CallRow } from './CallRow';
import { DayPay } from './DayPay';
import { DayTags } from './DayTags';
import { FollowUpButtons, needsFollowUp } from './FollowUpButtons';
import { WorkHeading } from './WorkHeading';

interface BookingPaneProps {
  bookingId: string;
  /** The answer that an email's button led to. */
  intent?: string;
}

function footerOf(booking: Booking, intent?: string): ReactNode {
  if (canAnswer(booking))
    return <AnswerButtons key={intent} day={booking} intent={intent} />;
  return needsFollowUp(booking) && <FollowUpButtons booking={booking} />;
}

export function BookingPane({
  bookingId,
  intent,
}: BookingPaneProps): ReactNode {
  const query = useGetBookingQuery({ params: { id: bookingId } });
  return (
    <QueryState query={query}>
      {(booking) => (
        <Pane onRefresh={query.refetch} footer={footerOf(booking, intent)}>
          <Details booking={booking} />
        </Pane>
      )}
    </QueryState>
  );
}

function Details({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { shift, applicationId, phase, reminders, facilityPhone } = booking;
  const isAhead = phase === 'upcoming' || phase === 'under_way';
  const openApplication = (): void => go.to('Application', { applicationId });
  return (
    <>
      <WorkHeading large work={booking} when={format.when(booking)}>
        <DayTags day={booking} />
      </WorkHeading>

      {phase === 'no_show' && (
        <Banner
          tone="danger"
          icon="user-x"
          message={t('myShifts.booking.noShow')}
        />
      )}
      {phase === 'cancelled' && (
        <Banner
          tone="danger"
          icon="x-circle"
          message={t('myShifts.booking.cancelled')}
          action={{
            label: t('myShifts.findShifts'),
            onPress: () => go.to('Find'),
          }}
        />
      )}
      <DayPay booking={booking} />
      {isAhead && <ArrivalCard booking={booking} />}
      {reminders.length > 0 && (
        <Card
          title={t('reminders.title')}
          action={{
            label: t('reminders.change'),
            onPress: () => go.to('NotificationSettings'),
          }}
        >
          {reminders.map((due) => (
            <InfoRow key={due.at} icon="bell">
              {format.moment(due)}
            </InfoRow>
          ))}
          {!booking.answer && (
            <Text variant="caption" color="quiet">
              {t('reminders.silence')}
            </Text>
          )}
        </Card>
      )}
      <Card gap="xs">
        {!isAhead && facilityPhone ? (
          <>
            <CallRow phone={facilityPhone} />
            <Divider />
          </>
        ) : null}
        <ListRow
          icon="list"
          title={t(
            shift.type === 'short_term'
              ? 'myShifts.booking.allDays'
              : 'myShifts.booking.history',
          )}
          onPress={openApplication}
        />
        <Divider />
        <ListRow
          icon="file-text"
          title={t('myShifts.seePosting')}
          onPress={() => go.to('ShiftDetail', { shiftId: shift.id })}
        />
      </Card>
    </>
  );
}
