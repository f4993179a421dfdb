import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/constants/screens';
import { useGetProfileQuery } from '@/features/clinicians/api';
import { CertificationsSheet } from '@/features/clinicians/components/CertificationsSheet';
import { LicenseCard } from '@/features/clinicians/components/LicenseCard';
import { LicenseSheet } from '@/features/clinicians/components/LicenseSheet';
import { isBeingRenewed } from '@/features/clinicians/helpers/renewal';
import { useCredentialActions } from '@/features/clinicians/useCredentialActions';
import { FileList } from '@/features/files/components/FileList';
import { useGo } from '@/hooks/useGo';

export function LicensesScreen({
  route,
  navigation,
}: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const query = useGetProfileQuery();
  const [sheet, setSheet] = useState<'license' | 'certifications'>();
  const edited = query.currentData?.licenses.find(
    ({ id }) => id === route.params?.renew,
  );

  function close(): void {
    setSheet(undefined);
    navigation.setParams({ renew: undefined });
  }
  const actions = useCredentialActions(close);

  return (
    <Screen
      title={t('common.screens.Licenses')}
      width="form"
      onBack={go.back}
      onRefresh={query.refetch}
      footer={
        query.currentData && (
          <Button
            icon="plus"
            label={t('profile.licenses.add')}
            onPress={() => setSheet('license')}
          />
        )
      }
    >
      <QueryState query={query}>
        {({ licenses, certifications }) => (
          <>
            {licenses.map((license) => (
              <LicenseCard
                key={license.id}
                license={license}
                isBeingRenewed={isBeingRenewed(license, licenses)}
                isRemoving={actions.removingId === license.id}
                onEdit={() => navigation.setParams({ renew: license.id })}
                onRemove={() => void actions.removeLicense(license)}
              />
            ))}
            <Card
              title={t('profile.certifications.title')}
              action={{
                label: t(
                  `profile.certifications.${certifications.length > 0 ? 'edit' : 'add'}`,
                ),
                onPress: () => setSheet('certifications'),
              }}
            >
              {certifications.length === 0 && (
                <Text color="quiet">{t('profile.certifications.hint')}</Text>
              )}
              <FileList files={certifications} />
            </Card>
            {sheet === 'certifications' && (
              <CertificationsSheet
                files={certifications}
                onSubmit={actions.saveCertifications}
                onClose={close}
              />
            )}
          </>
        )}
      </QueryState>
      {(sheet === 'license' || edited) && (
        <LicenseSheet
          key={edited?.id}
          license={edited}
          onSubmit={(body) => actions.submitLicense(body, edited)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
