import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useUser } from '@/features/auth/useUser';
import { useGetProfileQuery } from '@/features/clinicians/api';
import { useGo } from '@/hooks/useGo';
import { RejectionBanner } from './components/RejectionBanner';

/** Says why the signed-in account can't apply or post yet, and what to do about it. */
export function VerificationBanner(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { role, verification, rejectReason } = useUser();
  const licenses =
    useGetProfileQuery(undefined, { skip: verification !== 'expired' })
      .currentData?.licenses ?? [];

  if (verification === 'verified' || role === 'admin') return null;
  if (verification === 'rejected') {
    const setup = role === 'facility' ? 'FacilitySetup' : 'ProfileSetup';
    return (
      <RejectionBanner
        reason={rejectReason}
        action={{
          label: t('verification.banner.resubmit'),
          onPress: () => go.to(setup),
        }}
      />
    );
  }
  if (
    verification === 'expired' &&
    !licenses.some(({ status }) => status === 'pending')
  ) {
    const renew = licenses.length === 1 ? licenses[0]?.id : undefined;
    return (
      <Banner
        tone="danger"
        title={t('verification.banner.expired')}
        message={t('verification.banner.renewMessage')}
        action={{
          label: t('verification.banner.renew'),
          onPress: () => go.to('Licenses', { renew }),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t('verification.banner.pending')}
      message={t(`verification.banner.waiting.${role}`)}
    />
  );
}
