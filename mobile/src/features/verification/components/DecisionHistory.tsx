import type { Decision } from '@mendshift/contract/verification';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

const looks = {
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
  revoked: { icon: 'shield-off', tone: 'danger' },
} as const;

export function DecisionHistory({
  decisions,
}: {
  decisions: Decision[];
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (decisions.length === 0) return null;
  return (
    <Card title={t('verification.submission.history')} gap="md">
      {decisions.map(({ id, verdict, reason, decidedBy, decidedAt }) => (
        <Row key={id} gap="md" align="flex-start">
          <Avatar {...looks[verdict]} size="small" />
          <Stack gap="none" grow>
            <Text variant="label">
              {t(`verification.submission.verdicts.${verdict}`)}
            </Text>
            {reason ? <Text>{reason}</Text> : null}
            <Text variant="caption" color="quiet">
              {`${format.date(format.dateOf(decidedAt))}, ${format.timeOf(decidedAt)} · ${decidedBy ?? t('verification.submission.formerVerifier')}`}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
