import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/features/auth/useUser';
import {
  useGetProfileQuery,
  useSaveProfileMutation,
} from '@/features/clinicians/api';
import { ProfileForm } from '@/features/clinicians/components/ProfileForm';
import { SetupFrame } from '@/features/verification/SetupFrame';
import { useFinishSetup } from '@/features/verification/useFinishSetup';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const isNew = useUser().verification === 'draft';
  const saved = useGetProfileQuery(undefined, { skip: isNew });
  const [save] = useSaveProfileMutation();
  const finish = useFinishSetup();
  return (
    <SetupFrame
      title={t(isNew ? 'profile.setup.title' : 'profile.edit')}
      query={isNew ? undefined : saved}
    >
      {(profile) => (
        <ProfileForm
          profile={profile}
          onSubmit={(body) => save({ body }).unwrap().then(finish)}
        />
      )}
    </SetupFrame>
  );
}
