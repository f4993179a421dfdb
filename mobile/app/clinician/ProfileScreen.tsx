import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Link } from '@/components/ui/Link';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useUser } from '@/features/auth/useUser';
import { useGetProfileQuery } from '@/features/clinicians/api';
import { LicenseRow } from '@/features/clinicians/components/LicenseRow';
import { ProfileCard } from '@/features/clinicians/components/ProfileCard';
import { FileList } from '@/features/files/components/FileList';
import { AccountLinks } from '@/features/verification/AccountLinks';
import { SettingsButton } from '@/features/verification/SettingsButton';
import { VerificationBanner } from '@/features/verification/VerificationBanner';
import { useGo } from '@/hooks/useGo';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { email } = useUser();
  const query = useGetProfileQuery();
  const edit = (): void => go.to('ProfileSetup');
  return (
    <Screen
      title={t('common.screens.Profile')}
      width="form"
      onRefresh={query.refetch}
      actions={
        <>
          <IconButton icon="edit-2" label={t('profile.edit')} onPress={edit} />
          <SettingsButton />
        </>
      }
    >
      <VerificationBanner />
      <QueryState query={query} skeletonCount={2}>
        {(profile) => (
          <>
            <ProfileCard profile={profile} email={email}>
              {!profile.address && (
                <Link icon="plus" label={t('profile.noHome')} onPress={edit} />
              )}
            </ProfileCard>
            <Card
              title={t('profile.credentials')}
              action={{
                label: t('profile.manage'),
                onPress: () => go.to('Licenses'),
              }}
              gap="md"
            >
              {profile.licenses.map((license, index) => (
                <Fragment key={license.id}>
                  {index > 0 && <Divider />}
                  <LicenseRow license={license} />
                </Fragment>
              ))}
              <FileList files={profile.certifications} />
            </Card>
          </>
        )}
      </QueryState>
      <AccountLinks>
        <ListRow
          icon="sliders"
          title={t('common.screens.Preferences')}
          subtitle={t('profile.preferences')}
          onPress={() => go.to('Preferences')}
        />
      </AccountLinks>
    </Screen>
  );
}
