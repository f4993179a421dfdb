import {
  maxLicenses,
  type ProfileBody,
  type ProfileInput,
} from '@mendshift/contract/clinicians';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Form } from '@/hooks/useForm';
import { blankLicense } from '../helpers/formValues';
import { FileIdsField, type Uploading } from './FileIdsField';
import { LicenseFields } from './LicenseFields';

interface CredentialsFieldsProps extends Uploading {
  form: Form<ProfileInput, ProfileBody>;
}

export function CredentialsFields({
  form,
  ...uploading
}: CredentialsFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'licenses',
  });
  const hasSeveral = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Card
          key={id}
          gap="md"
          title={
            hasSeveral
              ? t('profile.setup.nthLicense', { position: index + 1 })
              : t('profile.setup.license')
          }
          action={
            hasSeveral
              ? {
                  label: t('profile.licenses.remove'),
                  onPress: () => remove(index),
                }
              : undefined
          }
        >
          <LicenseFields
            {...uploading}
            state={form.field(`licenses.${index}.state`)}
            number={form.field(`licenses.${index}.number`)}
            expiry={form.field(`licenses.${index}.expiry`)}
            fileIds={form.field(`licenses.${index}.fileIds`)}
          />
        </Card>
      ))}
      {fields.length < maxLicenses && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('profile.setup.addLicense')}
          onPress={() => append(blankLicense)}
        />
      )}
      <Card title={t('profile.certifications.title')}>
        <Text color="quiet">{t('profile.certifications.hint')}</Text>
        <FileIdsField
          {...form.field('certificationIds')}
          {...uploading}
          label={t('profile.certifications.title')}
          hideLabel
        />
      </Card>
    </>
  );
}
