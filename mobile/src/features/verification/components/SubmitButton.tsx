import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export interface SubmitButtonProps {
  form: { submit: () => void; isSubmitting: boolean };
  action: 'submit' | 'resubmit' | 'save';
  isUploading?: boolean;
}

export function SubmitButton({
  form,
  action,
  isUploading,
}: SubmitButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      label={t(`verification.form.${isUploading ? 'uploading' : action}`)}
      loading={form.isSubmitting}
      disabled={isUploading}
      onPress={form.submit}
    />
  );
}
