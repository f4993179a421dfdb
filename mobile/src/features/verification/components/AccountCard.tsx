import type { Account } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { VerificationTag } from './VerificationTag';

interface AccountCardProps {
  account: Account;
  /** In the queue, this takes the place of the status and the email. */
  waited?: string;
  selected: boolean;
  onPress: () => void;
}

export function AccountCard({
  account,
  waited,
  ...card
}: AccountCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, email, role, discipline, facilityType, city, state, request } =
    account;
  const kind = facilityType
    ? t(`facilityTypes.${facilityType}`)
    : (discipline ?? t(`verification.role.${role}`));
  return (
    <Card {...card}>
      <Row gap="md" align="flex-start">
        {role === 'facility' ? (
          <Avatar icon="home" tone="info" />
        ) : (
          <Avatar name={name ?? email} />
        )}
        <Stack gap="none" grow>
          <Row align="flex-start">
            <Text variant="heading" grow>
              {name ?? email}
            </Text>
            {waited ? (
              <Text variant="caption" color="quiet">
                {waited}
              </Text>
            ) : (
              <VerificationTag status={account.verification} />
            )}
          </Row>
          <Text color="quiet">
            {city ? `${kind} · ${city}, ${state}` : kind}
          </Text>
          {name && !waited ? (
            <Text color="quiet" numberOfLines={1}>
              {email}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {(request ?? account.hasDuplicateLicense) && (
        <Row wrap>
          {request && (
            <Tag
              tone={request === 'new' ? 'info' : 'violet'}
              label={t(`verification.request.${request}`)}
            />
          )}
          {account.hasDuplicateLicense && (
            <Tag
              tone="danger"
              icon="copy"
              label={t('verification.submission.duplicate')}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
