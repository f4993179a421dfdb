import type { License, LicenseBody } from '@mendshift/contract/clinicians';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui/questions';
import { useFormat } from '@/hooks/useFormat';
import { attempt, showSuccess } from '@/services/feedback';
import {
  useAddLicenseMutation,
  useRemoveLicenseMutation,
  useSaveCertificationsMutation,
} from './api';

interface CredentialActions {
  submitLicense: (body: LicenseBody, replaced?: License) => Promise<void>;
  saveCertifications: (body: { fileIds: string[] }) => Promise<void>;
  /** Asks first. */
  removeLicense: (license: License) => Promise<void>;
  removingId: string | undefined;
}

export function useCredentialActions(onSaved: () => void): CredentialActions {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const format = useFormat();
  const [add] = useAddLicenseMutation();
  const [remove, removal] = useRemoveLicenseMutation();
  const [certify] = useSaveCertificationsMutation();

  return {
    submitLicense: async (body, replaced) => {
      await add({ body: { ...body, replaces: replaced?.id } }).unwrap();
      onSaved();
      showSuccess(t('verification.form.submitted'));
    },
    saveCertifications: async (body) => {
      await certify({ body }).unwrap();
      onSaved();
      showSuccess(t('verification.form.saved'));
    },
    removeLicense: async ({ id, state }) => {
      const isSure = await confirm({
        title: t('profile.licenses.removeTitle', {
          state: format.state(state),
        }),
        message: t('profile.licenses.removeMessage'),
        confirmLabel: t('profile.licenses.remove'),
        danger: true,
      });
      if (!isSure) return;
      await attempt(async () => {
        await remove({ params: { id } }).unwrap();
        showSuccess(t('profile.licenses.removed'));
      });
    },
    removingId: removal.isLoading ? removal.originalArgs?.params.id : undefined,
  };
}
