import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wordmark } from '@/components/shell/Wordmark';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { makeStyles, radius, useIsWide } from '@/theme';

const points = [
  { name: 'matching', icon: 'target' },
  { name: 'alerts', icon: 'zap' },
  { name: 'reminders', icon: 'bell' },
] as const;

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();

  return (
    <Stack gap={isWide ? 'xxl' : 'xl'}>
      <Wordmark />
      <Stack gap="lg">
        <Text
          role="heading"
          variant="display"
          color="onBar"
          style={isWide ? styles.poster : styles.headline}
        >
          {t('auth.headline')}
        </Text>
        <Text variant="large" color="onBar">
          {t('auth.pitch')}
        </Text>
      </Stack>
      {isWide && (
        <Stack gap="md">
          {points.map(({ name, icon }) => (
            <Row key={name} gap="md">
              <View style={styles.bullet}>
                <Icon name={icon} color="onBarChosen" />
              </View>
              <Text variant="large" weight="medium" color="onBar">
                {t(`auth.points.${name}`)}
              </Text>
            </Row>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  headline: { maxWidth: 300 },
  poster: { maxWidth: 450, fontSize: 48, lineHeight: 54 },
  bullet: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.round,
    backgroundColor: colors.barChosen,
  },
}));
