import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/features/auth/useUser';
import { useGetOwnFacilityQuery } from '@/features/facilities/api';
import { FacilityDetails } from '@/features/facilities/components/FacilityDetails';
import { FacilityReviews } from '@/features/reviews/components/FacilityReviews';
import { AccountLinks } from '@/features/verification/AccountLinks';
import { SettingsButton } from '@/features/verification/SettingsButton';
import { VerificationBanner } from '@/features/verification/VerificationBanner';
import { useGo } from '@/hooks/useGo';

export function FacilityScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { email, facilityId } = useUser();
  const query = useGetOwnFacilityQuery();

  function openPage(): void {
    if (facilityId) go.to('FacilityPage', { facilityId });
  }

  return (
    <Screen
      title={t('common.screens.Facility')}
      width="form"
      onRefresh={query.refetch}
      actions={
        <>
          <IconButton
            icon="edit-2"
            label={t('facility.edit')}
            onPress={() => go.to('FacilitySetup')}
          />
          <SettingsButton />
        </>
      }
    >
      <VerificationBanner />
      <QueryState query={query} skeletonCount={2}>
        {(facility) => <FacilityDetails facility={facility} email={email} />}
      </QueryState>
      <AccountLinks>
        <ListRow
          icon="eye"
          title={t('facility.page')}
          subtitle={t('facility.pageHint')}
          onPress={openPage}
        />
      </AccountLinks>
      {query.currentData && (
        <FacilityReviews
          facilityId={query.currentData.id}
          onSeeAll={openPage}
        />
      )}
    </Screen>
  );
}
