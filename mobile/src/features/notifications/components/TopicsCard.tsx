import { channels, type Channel } from '@mendshift/contract/notifications';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import type { SettingsEditor } from '../useChangeSettings';

export function TopicsCard({
  settings,
  onChange,
  isOn,
}: SettingsEditor & { isOn: Record<Channel, boolean> }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card gap="xs">
      <Row align="baseline">
        <Text role="heading" aria-level={2} variant="heading" grow>
          {t('notifications.topics.title')}
        </Text>
        {channels.map((channel) => (
          <Text
            key={channel}
            variant="label"
            color="quiet"
            align="center"
            style={styles.cell}
          >
            {t(`notifications.channels.${channel}`)}
          </Text>
        ))}
      </Row>
      {settings.topics.map(({ topic, ...wants }) => (
        <Fragment key={topic}>
          <Row>
            <Text variant="label" grow>
              {t(`notifications.topics.${topic}`)}
            </Text>
            {channels.map((channel) => (
              <View key={channel} style={styles.cell}>
                <Switch
                  label={t('notifications.topics.choice', {
                    topic: t(`notifications.topics.${topic}`),
                    channel: t(`notifications.channels.${channel}`),
                  })}
                  value={wants[channel] && isOn[channel]}
                  disabled={!isOn[channel]}
                  onChange={(value) =>
                    onChange({ topics: [{ topic, [channel]: value }] })
                  }
                />
              </View>
            ))}
          </Row>
          <Divider />
        </Fragment>
      ))}
      <Text variant="caption" color="quiet" style={styles.note}>
        {t('notifications.topics.note')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { width: 56, alignItems: 'center' },
  note: { paddingTop: space.xs },
});
