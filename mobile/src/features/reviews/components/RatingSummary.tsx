import type { FacilityPage } from '@mendshift/contract/reviews';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Stars } from '@/components/ui/Stars';
import { Text } from '@/components/ui/Text';

/** The average beside the spread of stars. */
export function RatingSummary({
  facility: { ratingAvg, ratingCount, starCounts },
}: {
  facility: FacilityPage;
}): ReactNode {
  const { t } = useTranslation();
  if (ratingAvg === null) return null;
  return (
    <Row gap="xl">
      <Stack gap="xs" align="center">
        <Text variant="display">{ratingAvg.toFixed(1)}</Text>
        <Stars value={ratingAvg} />
        <Text variant="caption" color="quiet">
          {t('reviews.count', { count: ratingCount })}
        </Text>
      </Stack>
      <Stack grow style={styles.spread}>
        {starCounts.map((count, index) => (
          <Row key={index}>
            <Text aria-hidden variant="caption" weight="medium">
              {index + 1}
            </Text>
            <ProgressBar
              value={count / ratingCount}
              label={t('reviews.spread', {
                stars: index + 1,
                reviews: t('reviews.count', { count }),
              })}
              color="star"
              grow
            />
            <Text
              aria-hidden
              variant="caption"
              color="quiet"
              align="right"
              style={styles.count}
            >
              {count}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  spread: { flexDirection: 'column-reverse', gap: 2 },
  count: { minWidth: 20 },
});
