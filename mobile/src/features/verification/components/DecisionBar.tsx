import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import type { Decisions } from '../useDecisions';

export function DecisionBar({
  approve,
  reject,
  isApproving,
  isOutdated,
  acknowledge,
}: Decisions): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isOutdated && (
        <Banner
          tone="warning"
          message={t('verification.decide.edited')}
          action={{
            label: t('verification.decide.acknowledge'),
            onPress: acknowledge,
          }}
        />
      )}
      <Row equal>
        <Button
          variant="danger"
          label={t('verification.decide.reject.label')}
          disabled={isOutdated || isApproving}
          onPress={reject}
        />
        <Button
          icon="check"
          label={t('verification.decide.approve')}
          loading={isApproving}
          disabled={isOutdated}
          onPress={approve}
        />
      </Row>
    </>
  );
}
