import type { ProfileBody, ProfileInput } from '@mendshift/contract/clinicians';
import { disciplines, specialties } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { AddressFields } from '@/features/places/components/AddressFields';
import type { Form } from '@/hooks/useForm';

interface DetailsFieldsProps {
  form: Form<ProfileInput, ProfileBody>;
  isDisciplineLocked?: boolean;
}

export function DetailsFields({
  form,
  isDisciplineLocked,
}: DetailsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const chosen = disciplines.find((each) => each === form.values.discipline);
  return (
    <>
      <Card title={t('profile.setup.about')} gap="md">
        <TextField
          {...form.field('name')}
          label={t('profile.setup.name')}
          hint={t('profile.setup.nameHint')}
          icon="user"
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          {...form.field('phone')}
          label={t('profile.setup.phone')}
          hint={t('profile.setup.phoneHint')}
          icon="phone"
          autoComplete="tel"
          inputMode="tel"
        />
      </Card>
      <Card title={t('profile.setup.practice')} gap="md">
        <Chips
          {...form.field('discipline')}
          label={t('profile.setup.discipline')}
          hint={
            isDisciplineLocked
              ? t('refusals.discipline_locked')
              : chosen && t(`disciplines.${chosen}`)
          }
          options={disciplines.map((value) => ({ value, label: value }))}
          disabled={isDisciplineLocked}
        />
        <Chips
          {...form.field('specialties')}
          multiple
          label={t('profile.setup.specialties')}
          options={specialties.map((value) => ({
            value,
            label: t(`specialties.${value}`),
          }))}
        />
        <TextField
          {...form.field('yearsExp')}
          label={t('profile.setup.years')}
          icon="award"
          inputMode="numeric"
        />
      </Card>
      <Card title={t('profile.setup.home')} gap="md">
        <Text color="quiet">{t('profile.setup.homeHint')}</Text>
        <AddressFields field={(name) => form.field(`address.${name}`)} />
      </Card>
    </>
  );
}
