import type { Match } from '@mendshift/contract/matching';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Ring } from '@/components/ui/Ring';

export function MatchRing({
  match,
  size,
}: {
  match: Match;
  size?: 'large';
}): ReactNode {
  const { t } = useTranslation();
  const score = match.points.total;
  return (
    <Ring
      value={score}
      size={size}
      label={t('feed.match.score', { score })}
      color={match.matches ? 'positive' : 'accent'}
    />
  );
}
