import type { Booking } from '@mendshift/contract/applications';
import { addressLine } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { CallRow } from './CallRow';

export function ArrivalCard({
  booking: { shift, address, arrivalNotes, facilityPhone },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card title={t('myShifts.booking.arrival')}>
      <InfoRow icon="map-pin">{addressLine(address)}</InfoRow>
      {arrivalNotes ? <InfoRow icon="info">{arrivalNotes}</InfoRow> : null}
      <PlaceMap point={shift.facility} title={shift.facility.name} />
      {facilityPhone ? <CallRow phone={facilityPhone} /> : null}
    </Card>
  );
}
