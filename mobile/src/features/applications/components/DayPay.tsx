import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { FiledTimesheet } from '@/features/timesheets/components/FiledTimesheet';
import { useFormat } from '@/hooks/useFormat';

const filed: Booking['timesheet'][] = ['submitted', 'approved', 'rejected'];

/** A day's pay as scheduled, until her timesheet takes its place. */
export function DayPay({
  booking: { id, timesheet, hourlyRate, pay, paidMinutes },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (filed.includes(timesheet)) return <FiledTimesheet bookingId={id} />;
  if (!timesheet || hourlyRate === null || pay === null) return null;
  return (
    <Row equal>
      <Tile
        icon="dollar-sign"
        label={t('myShifts.booking.rate')}
        value={format.exactMoney(hourlyRate)}
      />
      <Tile
        tone="success"
        icon="trending-up"
        label={t('myShifts.booking.pay', {
          duration: format.duration(paidMinutes),
        })}
        value={format.exactMoney(pay)}
      />
    </Row>
  );
}
