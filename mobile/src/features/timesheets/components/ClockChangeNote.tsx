import type { LocalMoment } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { clockChangeBetween } from '../helpers/clockTimes';

export function ClockChangeNote({
  from,
  to,
}: {
  from?: LocalMoment;
  to?: LocalMoment;
}): ReactNode {
  const { t } = useTranslation();
  const change = from && to && clockChangeBetween(from, to);
  return (
    change && (
      <Banner icon="sunrise" message={t(`timesheets.clocks.${change}`)} />
    )
  );
}
