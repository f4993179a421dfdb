import type { Shift } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useNow } from '@/hooks/useNow';

/** Says that a posting has closed, or else that it is urgent. */
export function ShiftStateTag({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const hasStarted = Date.parse(shift.start) <= useNow();
  if (shift.status !== 'open')
    return (
      <Tag
        tone={shift.status === 'cancelled' ? 'danger' : 'neutral'}
        icon="slash"
        label={t(`feed.card.closed.${shift.status}`)}
      />
    );
  if (hasStarted)
    return <Tag icon="slash" label={t('feed.card.closed.started')} />;
  return (
    shift.urgent && (
      <Tag tone="danger" icon="zap" label={t('feed.card.urgent')} />
    )
  );
}
