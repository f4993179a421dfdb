import type {
  Profile,
  ProfileBody,
  ProfileInput,
} from '@mendshift/contract/clinicians';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SetupPane } from '@/features/verification/components/SetupPane';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { profileSchema, profileValues } from '../helpers/formValues';
import { useUploadCount } from '../useUploadCount';
import { CredentialsFields } from './CredentialsFields';
import { DetailsFields } from './DetailsFields';

interface ProfileFormProps {
  profile: Profile | undefined;
  onSubmit: (body: ProfileBody) => Promise<void>;
}

function reviewedChange(
  profile: Profile,
  values: ProfileInput,
): 'newDiscipline' | 'newName' | undefined {
  if (values.discipline !== profile.discipline) return 'newDiscipline';
  if (profile.verification !== 'verified') return undefined;
  return values.name.trim() === profile.name ? undefined : 'newName';
}

export function ProfileForm({
  profile,
  onSubmit,
}: ProfileFormProps): ReactNode {
  const { t } = useTranslation();
  const { isUploading, onBusyChange } = useUploadCount();
  const form = useForm({
    schema: profileSchema,
    defaultValues: profileValues(profile, useFormat()),
    onSubmit,
  });
  useDiscardGuard(form.isUnsaved);
  const change = profile && reviewedChange(profile, form.values);
  const savedFiles = profile
    ? [
        ...profile.licenses.flatMap(({ files }) => files),
        ...profile.certifications,
      ]
    : [];

  return (
    <SetupPane
      form={form}
      saved={profile}
      intro={t('profile.setup.intro')}
      warning={change && t(`profile.setup.${change}`)}
      isUploading={isUploading}
    >
      <DetailsFields
        form={form}
        isDisciplineLocked={profile?.isDisciplineLocked}
      />
      {form.values.licenses && (
        <CredentialsFields
          form={form}
          savedFiles={savedFiles}
          onBusyChange={onBusyChange}
        />
      )}
    </SetupPane>
  );
}
