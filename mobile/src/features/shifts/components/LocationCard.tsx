import { addressLine } from '@mendshift/contract/places';
import type { ShiftDetail } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { useFormat } from '@/hooks/useFormat';

export function LocationCard({
  shift: { facility, address, distanceMiles },
}: {
  shift: ShiftDetail;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('shiftDetail.location')}>
      <PlaceMap point={facility} title={facility.name} />
      <InfoRow icon="home">{t(`facilityTypes.${facility.type}`)}</InfoRow>
      <InfoRow icon="map-pin">{addressLine(address)}</InfoRow>
      {distanceMiles !== null && (
        <InfoRow icon="navigation">
          {t('shiftDetail.milesAway', { miles: format.miles(distanceMiles) })}
        </InfoRow>
      )}
    </Card>
  );
}
