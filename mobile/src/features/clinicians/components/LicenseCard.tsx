import type { License } from '@mendshift/contract/clinicians';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { FileList } from '@/features/files/components/FileList';
import { useToday } from '@/hooks/useNow';
import type { Tone } from '@/theme';
import { daysLeft, isRenewable } from '../helpers/renewal';
import { LicenseRow } from './LicenseRow';

interface LicenseCardProps {
  license: License;
  isBeingRenewed: boolean;
  isRemoving: boolean;
  /** Renews or corrects it. */
  onEdit: () => void;
  onRemove: () => void;
}

/** Only a license that needs her is tinted. */
function toneOf(license: License, today: string): Tone | undefined {
  if (license.status === 'rejected' || license.status === 'expired')
    return 'danger';
  return daysLeft(license, today) === undefined ? undefined : 'warning';
}

export function LicenseCard({
  license,
  isBeingRenewed,
  isRemoving,
  onEdit,
  onRemove,
}: LicenseCardProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const tone = isBeingRenewed ? undefined : toneOf(license, today);
  return (
    <Card tone={tone} gap="md">
      <LicenseRow license={license} />
      {license.rejectReason ? (
        <InfoRow icon="alert-circle" color="danger" iconColor="danger">
          {license.rejectReason}
        </InfoRow>
      ) : null}
      <FileList files={license.files} />
      {license.removalBlocked === 'license_in_use' && (
        <InfoRow icon="lock">{t('refusals.license_in_use')}</InfoRow>
      )}
      {isBeingRenewed ? (
        <InfoRow icon="refresh-cw">
          {t('profile.licenses.beingRenewed')}
        </InfoRow>
      ) : (
        <Row equal>
          {!license.removalBlocked && (
            <Button
              size="small"
              variant="danger"
              label={t('profile.licenses.remove')}
              loading={isRemoving}
              onPress={onRemove}
            />
          )}
          <Button
            size="small"
            variant={tone ? 'primary' : 'secondary'}
            label={t(
              `profile.licenses.${isRenewable(license) ? 'renew' : 'correct'}`,
            )}
            onPress={onEdit}
          />
        </Row>
      )}
    </Card>
  );
}
