import type { Notification } from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stack } from '@/components/ui/Stack';
import { lookOf } from '../helpers/lookOf';
import { useExplanation } from '../useExplanation';
import { Deliveries } from './Deliveries';

export function WhyThisAlert({ alert }: { alert: Notification }): ReactNode {
  const { t } = useTranslation();

  return (
    <QueryState query={useExplanation(alert.id)} skeletonCount={2}>
      {({ reason, deliveries }) => (
        <Stack gap="md">
          <Banner
            tone="info"
            icon={lookOf(alert).icon}
            title={alert.title}
            message={reason}
          />
          {deliveries.length > 0 && (
            <SectionLabel>{t('notifications.howSent')}</SectionLabel>
          )}
          <Deliveries deliveries={deliveries} />
        </Stack>
      )}
    </QueryState>
  );
}
