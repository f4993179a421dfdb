import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { entryTone, isUrgent, type Staffing } from '../helpers/entries';

const icons = {
  short: 'alert-triangle',
  reposted: 'corner-down-right',
  filled: 'check',
  under_way: 'activity',
  completed: 'check',
  unfilled: 'slash',
  cancelled: 'x',
} as const;

/** Goes in a `Row`. */
export function CoverageTags({ entry }: { entry: Staffing }): ReactNode {
  const { t } = useTranslation();
  const { coverage, crew, shift } = entry;
  const tone = coverage === 'cancelled' ? 'danger' : entryTone(entry);
  if (coverage !== 'open')
    return (
      <Tag
        tone={tone}
        icon={icons[coverage]}
        label={t(`schedule.coverage.${coverage}`)}
      />
    );

  return (
    <>
      {isUrgent(entry) && (
        <Tag tone={tone} icon="zap" label={t('schedule.urgent')} />
      )}
      <Tag
        tone={tone}
        label={t('schedule.ofTotal', {
          part: crew.length,
          total: shift.headcount,
        })}
      />
    </>
  );
}
