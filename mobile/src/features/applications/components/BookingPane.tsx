import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useFormat } from '@/hooks/useFormat';
import { useGo } from '@/hooks/useGo';
import { useGetBookingQuery } from '../api';
import { AnswerButtons, canAnswer } from './AnswerButtons';
import { ArrivalCard } from './ArrivalCard';
import { DayTags } from './DayTags';
import { FollowUpButtons } from './FollowUpButtons';
import { WorkHeading } from './WorkHeading';

interface BookingPaneProps {
  bookingId: string;
  /** The answer that an email's button led to. */
  intent?: string;
}

function footerOf(booking: Booking, intent?: string): ReactNode {
  if (canAnswer(booking))
    return <AnswerButtons key={intent} day={booking} intent={intent} />;
  return booking.timesheet && <FollowUpButtons booking={booking} />;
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
  const { shift, applicationId, phase, hourlyRate, pay, reminders } = booking;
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
      {hourlyRate !== null && pay !== null && booking.timesheet && (
        <Row equal>
          <Tile
            tone="info"
            icon="dollar-sign"
            label={t('myShifts.booking.rate')}
            value={format.exactMoney(hourlyRate)}
          />
          <Tile
            tone="success"
            icon="trending-up"
            label={t('myShifts.booking.pay', {
              duration: format.duration(booking.paidMinutes),
            })}
            value={format.exactMoney(pay)}
          />
        </Row>
      )}
      {phase !== 'cancelled' && <ArrivalCard booking={booking} />}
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
      <Card>
        <ListRow
          icon="list"
          title={t(
            shift.type === 'short_term'
              ? 'myShifts.booking.allDays'
              : 'myShifts.booking.history',
          )}
          onPress={openApplication}
        />
        <ListRow
          icon="file-text"
          title={t('myShifts.seePosting')}
          onPress={() => go.to('ShiftDetail', { shiftId: shift.id })}
        />
      </Card>
    </>
  );
}
