import Constants from 'expo-constants';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { credits } from '@/constants/credits';
import { useGo } from '@/hooks/useGo';
import { space } from '@/theme';

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();

  return (
    <Screen title={t('common.screens.About')} width="form" onBack={go.back}>
      <Stack gap="md" align="center" style={styles.brand}>
        <Mark size={72} />
        <Stack gap="xs" align="center">
          <Text variant="headline">{t('common.appName')}</Text>
          <Text align="center">{t('auth.headline')}</Text>
          <Text variant="caption" color="quiet">
            {t('settings.version', {
              version: Constants.expoConfig?.version ?? '',
            })}
          </Text>
        </Stack>
      </Stack>
      <Banner tone="info" icon="map-pin" message={t('settings.distances')} />
      <Card title={t('settings.credits.title')} gap="xs">
        {credits.map(({ use, name, license, url }, index) => (
          <Fragment key={use}>
            {index > 0 && <Divider />}
            <ListRow
              title={name}
              subtitle={`${t(`settings.credits.${use}`)} · ${license ?? t('settings.credits.publicDomain')}`}
              trailing={<Icon name="external-link" size={16} color="quiet" />}
              onPress={() => void Linking.openURL(url)}
            />
          </Fragment>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { paddingVertical: space.lg } });
