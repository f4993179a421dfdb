import type { ShiftDetail } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { Link } from '@/components/ui/Link';
import { Text } from '@/components/ui/Text';
import { LicenseNote } from './LicenseNote';

export function AboutCard({
  shift,
  onOpenLicenses,
}: {
  shift: ShiftDetail;
  onOpenLicenses: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card
      title={t(
        shift.type === 'full_time'
          ? 'shiftDetail.about.roleTitle'
          : 'shiftDetail.about.title',
      )}
    >
      {shift.description !== '' && (
        <>
          <Text color="quiet" selectable>
            {shift.description}
          </Text>
          <Divider />
        </>
      )}
      {[...new Set(shift.requirements)].map((requirement) => (
        <InfoRow key={requirement} icon="info" color="text" iconColor="quiet">
          {requirement}
        </InfoRow>
      ))}
      <LicenseNote shift={shift} />
      {(shift.license === 'none' || shift.license === 'expires') && (
        <Link
          label={t('shiftDetail.license.manage')}
          onPress={onOpenLicenses}
        />
      )}
    </Card>
  );
}
