import { facilityTypes } from '@mendshift/contract/core';
import {
  facilityRoutes,
  type Facility,
  type FacilityInput,
} from '@mendshift/contract/facilities';
import { addressLine, usTimeZones } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { InfoRow } from '@/components/ui/InfoRow';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { blankAddress } from '@/features/clinicians/helpers/formValues';
import { useZipArea } from '@/features/places/api';
import { AddressFields } from '@/features/places/components/AddressFields';
import { PlaceMap } from '@/features/places/components/PlaceMap';
import { SetupPane } from '@/features/verification/components/SetupPane';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';

interface FacilityFormProps {
  facility: Facility | undefined;
  onSubmit: (body: FacilityInput) => Promise<void>;
}

function needsReview(
  facility: Facility | undefined,
  { name, address }: FacilityInput,
): boolean {
  return (
    facility?.verification === 'verified' &&
    (name.trim() !== facility.name ||
      addressLine(address) !== addressLine(facility.address))
  );
}

export function FacilityForm({
  facility,
  onSubmit,
}: FacilityFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema: facilityRoutes.saveFacility.body,
    defaultValues: facility
      ? {
          name: facility.name,
          type: facility.type,
          phone: format.phone(facility.phone),
          address: facility.address,
        }
      : { name: '', phone: '', address: blankAddress },
    onSubmit,
  });
  useDiscardGuard(form.isUnsaved);

  const { name, address, timeZone } = form.values;
  const area = useZipArea(address.zip);
  // Until a zone is chosen here, the server keeps the saved one or takes the new ZIP code's.
  const zone =
    timeZone ??
    (address.zip === facility?.address.zip ? facility : area)?.timeZone;
  const isLocked = facility?.isLocationLocked;

  return (
    <SetupPane
      form={form}
      saved={facility}
      intro={t('facility.setup.intro')}
      warning={
        needsReview(facility, form.values)
          ? t('facility.setup.newDetails')
          : undefined
      }
    >
      <Card title={t('facility.setup.about')} gap="md">
        <TextField
          {...form.field('name')}
          label={t('facility.setup.name')}
          icon="home"
          autoComplete="organization"
          autoCapitalize="words"
        />
        <Chips
          {...form.field('type')}
          label={t('facility.setup.type')}
          options={facilityTypes.map((value) => ({
            value,
            label: t(`facilityTypes.${value}`),
          }))}
        />
        <TextField
          {...form.field('phone')}
          label={t('facility.setup.phone')}
          hint={t('facility.setup.phoneHint')}
          icon="phone"
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
      <Card title={t('facility.setup.location')} gap="md">
        {isLocked && (
          <InfoRow icon="lock">{t('refusals.location_locked')}</InfoRow>
        )}
        <AddressFields
          field={(part) => form.field(`address.${part}`)}
          disabled={isLocked}
        />
        {zone !== undefined && (
          <SelectField
            {...form.field('timeZone')}
            value={usTimeZones.find((each) => each === zone)}
            label={t('facility.setup.zone')}
            hint={t('facility.setup.zoneHint')}
            options={usTimeZones.map((value) => ({
              value,
              label: t(`places.zones.${value}`),
            }))}
            disabled={isLocked}
          />
        )}
        {area && <PlaceMap point={area} title={name.trim() || area.city} />}
      </Card>
    </SetupPane>
  );
}
