import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';
import { Star } from './Star';
import { Touchable } from './Touchable';

const counts = [1, 2, 3, 4, 5];

export function Stars({
  value,
  size = 14,
}: {
  value: number;
  size?: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('kit.stars', { count: Number(value.toFixed(1)) })}
      style={styles.stars}
    >
      {counts.map((count) => (
        <Star key={count} size={size} share={value - count + 1} />
      ))}
    </Row>
  );
}

interface StarsFieldProps extends FieldProps {
  value: number | string | undefined;
  onChange: (stars: number) => void;
}

export function StarsField({
  value = 0,
  onChange,
  ...frame
}: StarsFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...frame}>
      <Row role="radiogroup" aria-label={frame.label} gap="none">
        {counts.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-label={t('kit.stars', { count })}
            aria-checked={count === Number(value)}
            onPress={() => onChange(count)}
            style={styles.target}
          >
            <Star size={36} share={Number(value) - count + 1} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { gap: 2 },
  target: { padding: 6, borderRadius: radius.field },
});
