import type { Facility } from '@mendshift/contract/facilities';
import { addressLine, usTimeZones } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Identity } from '@/components/ui/Identity';
import { InfoRow } from '@/components/ui/InfoRow';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { ContactLines } from '@/features/verification/components/ContactLines';
import { VerificationTag } from '@/features/verification/components/VerificationTag';
import { useFormat } from '@/hooks/useFormat';

interface FacilityDetailsProps {
  facility: Facility;
  email: string;
  /** Follows the contact details. */
  children?: ReactNode;
}

export function FacilityDetails({
  facility,
  email,
  children,
}: FacilityDetailsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = usTimeZones.find((each) => each === facility.timeZone);
  return (
    <Card gap="md">
      <Identity name={facility.name} kind={t(`facilityTypes.${facility.type}`)}>
        <VerificationTag status={facility.verification} />
      </Identity>
      <Divider />
      <ContactLines>
        <InfoRow icon="mail">{email}</InfoRow>
        <InfoRow icon="phone">{format.phone(facility.phone)}</InfoRow>
        <InfoRow icon="map-pin">{addressLine(facility.address)}</InfoRow>
        {zone && <InfoRow icon="globe">{t(`places.zones.${zone}`)}</InfoRow>}
        {children}
      </ContactLines>
      <PlaceMap point={facility} title={facility.name} />
    </Card>
  );
}
