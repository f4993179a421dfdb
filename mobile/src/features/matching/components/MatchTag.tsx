import type { Match } from '@mendshift/contract/matching';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { useFormat } from '@/hooks/useFormat';
import { reasonIcons, reasonText } from '../helpers/reasons';

/** "Matches your availability", or the first reason why not. */
export function MatchTag({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [reason] = match.reasons;
  if (match.matches)
    return <Tag tone="success" icon="check" label={t('feed.match.tag')} />;
  return (
    reason && (
      <Tag
        tone="warning"
        icon={reasonIcons[reason.code]}
        label={reasonText(reason, t, format)}
      />
    )
  );
}
