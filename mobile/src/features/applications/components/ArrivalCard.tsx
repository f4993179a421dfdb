import type { Booking } from '@mendshift/contract/applications';
import { addressLine } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { useFormat } from '@/hooks/useFormat';
import { showError } from '@/services/feedback';

export function ArrivalCard({
  booking: { shift, address, arrivalNotes, facilityPhone },
}: {
  booking: Booking;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('myShifts.booking.arrival')}>
      <InfoRow icon="map-pin">{addressLine(address)}</InfoRow>
      {arrivalNotes ? <InfoRow icon="info">{arrivalNotes}</InfoRow> : null}
      <PlaceMap point={shift.facility} title={shift.facility.name} />
      {facilityPhone ? (
        <ListRow
          icon="phone"
          title={t('myShifts.booking.call')}
          subtitle={format.phone(facilityPhone)}
          onPress={() =>
            void Linking.openURL(`tel:${facilityPhone}`).catch(() =>
              showError(t('myShifts.booking.cannotCall')),
            )
          }
        />
      ) : null}
    </Card>
  );
}
