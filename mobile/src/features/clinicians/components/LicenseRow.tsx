import type { License } from '@mendshift/contract/clinicians';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { VerificationTag } from '@/features/verification/components/VerificationTag';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { daysLeft } from '../helpers/renewal';

export function LicenseRow({ license }: { license: License }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.date(license.expiry);
  const count = daysLeft(license, useToday());
  return (
    <Row gap="md" align="flex-start">
      <Avatar icon="shield" tone="info" />
      <Stack gap="none" grow>
        <Row justify="space-between" wrap>
          <Text variant="heading">{format.state(license.state)}</Text>
          <VerificationTag status={license.status} />
        </Row>
        <Text color="quiet">
          {t('profile.licenses.numbered', { number: license.number })}
        </Text>
        <Text color="quiet">
          {t(
            `profile.licenses.${license.status === 'expired' ? 'expiredOn' : 'expiresOn'}`,
            { date },
          )}
        </Text>
        {count !== undefined && (
          <Text variant="label" color="warning">
            {t('profile.licenses.expiresIn', { count })}
          </Text>
        )}
      </Stack>
    </Row>
  );
}
