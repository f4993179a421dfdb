import type { LicenseInput } from '@mendshift/contract/clinicians';
import { usStates } from '@mendshift/contract/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/ui/DateField';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { FileIdsField, type Uploading } from './FileIdsField';

type Fields = {
  [Name in keyof LicenseInput]: {
    value: LicenseInput[Name] | undefined;
    onChange: (value: LicenseInput[Name]) => void;
    error: string | undefined;
  };
};

export function LicenseFields({
  state,
  number,
  expiry,
  fileIds,
  ...uploading
}: Fields & Uploading): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const states = usStates
    .map((value): { value: string; label: string } => ({
      value,
      label: format.state(value),
    }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <>
      <SelectField
        {...state}
        label={t('profile.licenses.state')}
        options={states}
      />
      <TextField
        {...number}
        label={t('profile.licenses.number')}
        icon="hash"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField
        {...expiry}
        label={t('profile.licenses.expiry')}
        min={useToday()}
        withYear
      />
      <FileIdsField
        {...fileIds}
        {...uploading}
        label={t('profile.licenses.files')}
      />
    </>
  );
}
