import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

export function Wordmark(): ReactNode {
  const { t } = useTranslation();

  return (
    <Row>
      <Mark />
      <Text variant="title" color="onBar">
        {t('common.appName')}
      </Text>
    </Row>
  );
}
