import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from './Row';
import { Star } from './Star';
import { Text } from './Text';

interface RatingProps {
  value: number | null;
  /** Leads with a dot, to follow a name on its line. */
  afterText?: boolean;
}

const dot = '·';

/** An average behind one star, or "New" where there is none yet. */
export function Rating({ value, afterText }: RatingProps): ReactNode {
  const { t } = useTranslation();
  const text = value ? value.toFixed(1) : t('kit.unrated');
  return (
    <Row
      accessible
      role="img"
      aria-label={value ? t('kit.stars', { count: Number(text) }) : text}
      gap="xs"
    >
      {afterText && <Text color="quiet">{dot}</Text>}
      {Boolean(value) && <Star size={14} />}
      <Text color="quiet">{text}</Text>
    </Row>
  );
}
