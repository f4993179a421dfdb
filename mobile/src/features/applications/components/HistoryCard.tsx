import type { ApplicationDetail } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { StatusTag } from './StatusTag';

export function HistoryCard({
  history,
}: Pick<ApplicationDetail, 'history'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card title={t('myShifts.application.history')}>
      {history.map(({ at, ...standing }, index) => (
        <Row key={index} justify="space-between" wrap>
          <StatusTag {...standing} />
          <Text color="quiet">{format.stamp(at)}</Text>
        </Row>
      ))}
    </Card>
  );
}
