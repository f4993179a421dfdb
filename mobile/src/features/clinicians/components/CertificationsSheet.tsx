import { profileRoutes } from '@mendshift/contract/clinicians';
import type { FileRef } from '@mendshift/contract/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SubmitButton } from '@/features/verification/components/SubmitButton';
import { useForm } from '@/hooks/useForm';
import { useUploadCount } from '../useUploadCount';
import { FileIdsField } from './FileIdsField';

interface CertificationsSheetProps {
  files: FileRef[];
  onSubmit: (body: { fileIds: string[] }) => Promise<void>;
  onClose: () => void;
}

export function CertificationsSheet({
  files,
  onSubmit,
  onClose,
}: CertificationsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isUploading, onBusyChange } = useUploadCount();
  const form = useForm({
    schema: profileRoutes.saveCertifications.body,
    defaultValues: { fileIds: files.map(({ id }) => id) },
    onSubmit,
  });
  const title = t('profile.certifications.title');
  return (
    <Sheet
      visible
      title={title}
      holdsInput={form.isUnsaved || isUploading}
      onClose={onClose}
      footer={
        <SubmitButton form={form} action="save" isUploading={isUploading} />
      }
    >
      <Text color="quiet">{t('profile.certifications.hint')}</Text>
      <FileIdsField
        {...form.field('fileIds')}
        label={title}
        hideLabel
        savedFiles={files}
        onBusyChange={onBusyChange}
      />
    </Sheet>
  );
}
