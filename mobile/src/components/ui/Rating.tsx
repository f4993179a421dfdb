import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './Row';
import { Star } from './Star';
import { Text } from './Text';

/** An average behind one star, or "New" where there is none yet. */
export function Rating({ value }: { value: number | null }): ReactNode {
  const { t } = useTranslation();
  if (!value)
    return (
      <Row>
        <Text color="quiet">{t('kit.unrated')}</Text>
      </Row>
    );
  const average = value.toFixed(1);
  return (
    <Row
      accessible
      role="img"
      aria-label={t('kit.stars', { count: Number(average) })}
      gap="xs"
    >
      <Star size={14} filled />
      <Text color="quiet">{average}</Text>
    </Row>
  );
}
