import {
  profileRoutes,
  type License,
  type LicenseBody,
  type LicenseInput,
} from '@mendshift/contract/clinicians';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SubmitButton } from '@/features/verification/components/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { blankLicense, licenseValues } from '../helpers/formValues';
import { isRenewable } from '../helpers/renewal';
import { useUploadCount } from '../useUploadCount';
import { LicenseFields } from './LicenseFields';

interface LicenseSheetProps {
  /** The one to renew or correct. Without it, a new one is added. */
  license?: License;
  onSubmit: (body: LicenseBody) => Promise<void>;
  onClose: () => void;
}

function startFrom(license?: License): {
  title: 'add' | 'renewTitle' | 'correctTitle';
  values: LicenseInput;
} {
  if (!license) return { title: 'add', values: blankLicense };
  const values = licenseValues(license);
  return isRenewable(license)
    ? { title: 'renewTitle', values: { ...values, expiry: '', fileIds: [] } }
    : { title: 'correctTitle', values };
}

export function LicenseSheet({
  license,
  onSubmit,
  onClose,
}: LicenseSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isUploading, onBusyChange } = useUploadCount();
  const { title, values } = startFrom(license);
  const form = useForm({
    schema: profileRoutes.addLicense.body,
    defaultValues: values,
    onSubmit,
  });
  return (
    <Sheet
      visible
      title={t(`profile.licenses.${title}`)}
      holdsInput={form.isUnsaved || isUploading}
      onClose={onClose}
      footer={
        <SubmitButton form={form} action="submit" isUploading={isUploading} />
      }
    >
      {license?.status === 'verified' && (
        <Text color="quiet">{t('profile.licenses.staysValid')}</Text>
      )}
      {license?.rejectReason ? (
        <Banner tone="danger" message={license.rejectReason} />
      ) : null}
      <LicenseFields
        state={form.field('state')}
        number={form.field('number')}
        expiry={form.field('expiry')}
        fileIds={form.field('fileIds')}
        savedFiles={license?.files ?? []}
        onBusyChange={onBusyChange}
      />
    </Sheet>
  );
}
