import type { VerificationStatus } from '@mendshift/contract/core';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/features/auth/useUser';
import { useGo } from '@/hooks/useGo';
import { showSuccess } from '@/services/feedback';

/** Says what became of a saved form, and leaves it. */
export function useFinishSetup(): (saved: {
  verification: VerificationStatus;
}) => void {
  const { t } = useTranslation();
  const go = useGo();
  const before = useUser().verification;
  return ({ verification }) => {
    showSuccess(
      t(`verification.form.${verification === before ? 'saved' : 'submitted'}`),
    );
    go.back();
  };
}
