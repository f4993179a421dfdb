import type { TimesheetState } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { stateLooks } from '../helpers/looks';

export function TimesheetStatus({
  state,
}: {
  state: TimesheetState;
}): ReactNode {
  const { t } = useTranslation();
  return <Tag {...stateLooks[state]} label={t(`timesheets.states.${state}`)} />;
}
