import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useGo } from '@/hooks/useGo';

function awaitsHer({ timesheet }: Booking): boolean {
  return (
    timesheet === 'due' || timesheet === 'draft' || timesheet === 'rejected'
  );
}

export function needsFollowUp(booking: Booking): boolean {
  return awaitsHer(booking) || booking.canReview;
}

/** What follows a worked day: its timesheet, then a review. */
export function FollowUpButtons({
  booking,
  size,
}: {
  booking: Booking;
  size?: 'small';
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id: bookingId, applicationId, timesheet } = booking;
  const task = timesheet === 'rejected' ? 'correctTimesheet' : 'fillTimesheet';
  const isDue = awaitsHer(booking);
  return (
    <Row equal>
      <Button
        variant={isDue ? 'primary' : 'secondary'}
        size={size}
        label={t(`myShifts.booking.${isDue ? task : 'seeTimesheet'}`)}
        onPress={() => go.to('Timesheet', { bookingId })}
      />
      {booking.canReview && (
        <Button
          size={size}
          label={t('myShifts.booking.review')}
          onPress={() => go.to('Review', { applicationId })}
        />
      )}
    </Row>
  );
}
