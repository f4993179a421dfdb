import { addressLine } from '@mendshift/contract/places';
import type { FacilityPage } from '@mendshift/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Rating } from '@/components/ui/Rating';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { PlaceMap } from '@/features/places/components/PlaceMap';

export function FacilityHeader({
  facility,
}: {
  facility: FacilityPage;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="headline">
          {facility.name}
        </Text>
        <Row wrap>
          <Tag tone="info" label={t(`facilityTypes.${facility.type}`)} />
          {facility.verified && (
            <Tag
              tone="success"
              icon="check"
              label={t('reviews.facility.verified')}
            />
          )}
          <Rating value={facility.ratingAvg} />
        </Row>
      </Stack>
      <Card>
        <PlaceMap point={facility} title={facility.name} />
        <InfoRow icon="map-pin">{addressLine(facility.address)}</InfoRow>
      </Card>
    </>
  );
}
