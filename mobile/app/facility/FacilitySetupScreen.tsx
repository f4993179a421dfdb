import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/features/auth/useUser';
import {
  useGetOwnFacilityQuery,
  useSaveFacilityMutation,
} from '@/features/facilities/api';
import { FacilityForm } from '@/features/facilities/components/FacilityForm';
import { SetupFrame } from '@/features/verification/SetupFrame';
import { useFinishSetup } from '@/features/verification/useFinishSetup';

export function FacilitySetupScreen(): ReactNode {
  const { t } = useTranslation();
  const isNew = useUser().verification === 'draft';
  const saved = useGetOwnFacilityQuery(undefined, { skip: isNew });
  const [save] = useSaveFacilityMutation();
  const finish = useFinishSetup();
  return (
    <SetupFrame
      title={t(isNew ? 'facility.setup.title' : 'facility.edit')}
      query={isNew ? undefined : saved}
    >
      {(facility) => (
        <FacilityForm
          facility={facility}
          onSubmit={(body) => save({ body }).unwrap().then(finish)}
        />
      )}
    </SetupFrame>
  );
}
