import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { Card } from './Card';
import { Row } from './Row';
import { Stack } from './Stack';

/** The outline of some cards, while their content loads. */
export function Skeleton({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible role="progressbar" aria-label={t('kit.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md" style={{ opacity: 1 - index / (count + 1) }}>
          <Row gap="md">
            <View style={[styles.bone, styles.circle]} />
            <Stack gap="sm" grow>
              <View style={[styles.bone, styles.medium]} />
              <View style={[styles.bone, styles.short]} />
            </Stack>
          </Row>
          <View style={styles.bone} />
          <View style={[styles.bone, styles.medium]} />
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bone: {
    height: 14,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  circle: { width: 46, height: 46 },
  medium: { width: '62%' },
  short: { width: '40%' },
}));
