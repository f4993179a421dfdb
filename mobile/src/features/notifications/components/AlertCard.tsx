import type { Notification } from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Link } from '@/components/ui/Link';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { Phrases } from '@/components/ui/Phrases';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';
import { lookOf } from '../helpers/lookOf';

interface AlertCardProps {
  alert: Notification;
  /** How long ago it came, or at what time. */
  age: string;
  selected: boolean;
  onOpen: (link: string) => void;
  onExplain: () => void;
  onMarkRead: () => void;
}

export function AlertCard({
  alert,
  age,
  selected,
  onOpen,
  onExplain,
  onMarkRead,
}: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const { action, read, kind } = alert;
  const { icon, tone } = lookOf(alert);
  const staleLabel =
    alert.stale && alert.stale !== 'settled'
      ? t(`notifications.stale.${alert.stale}`)
      : null;

  const why: MenuItem = {
    icon: 'help-circle',
    label: t('notifications.why'),
    onPress: onExplain,
  };
  const markRead: MenuItem = {
    icon: 'check',
    label: t('notifications.markRead'),
    onPress: onMarkRead,
  };
  const isUnasked = !read && (kind === 'new_shift' || kind === 'urgent');
  const shortcut = action
    ? { label: action.label, onPress: () => onOpen(action.link) }
    : isUnasked && why;
  const spoken = [
    !read && t('notifications.unread'),
    alert.title,
    alert.body,
    ...alert.changes.map((change) => t('notifications.change', change)),
    staleLabel,
    age,
  ];

  return (
    <View>
      <Card
        tone={read ? undefined : 'info'}
        label={spoken.filter(Boolean).join(', ')}
        selected={selected}
        onPress={() => onOpen(alert.link)}
        footer={
          shortcut && (
            <Row style={styles.shortcut}>
              <Link
                size="small"
                label={shortcut.label}
                onPress={shortcut.onPress}
              />
            </Row>
          )
        }
      >
        <Row gap="md" align="flex-start">
          <Avatar icon={icon} tone={staleLabel ? 'neutral' : tone} />
          <Stack gap="xs" grow>
            <Row align="baseline">
              <Phrases weight="bold" grow>
                {alert.title}
              </Phrases>
              <Text
                variant="caption"
                weight={read ? 'regular' : 'bold'}
                color={read ? 'quiet' : 'info'}
              >
                {read ? age : `• ${age}`}
              </Text>
            </Row>
            <Stack gap="xs" style={!shortcut && styles.besideMenu}>
              <Phrases color="quiet">{breakAfterName(alert.body)}</Phrases>
              {alert.changes.map((change) => (
                <Change key={change.label} {...change} />
              ))}
              {staleLabel ? (
                <Row>
                  <Tag tone="neutral" label={staleLabel} />
                </Row>
              ) : null}
            </Stack>
          </Stack>
        </Row>
      </Card>
      <View style={styles.menu}>
        <Menu
          items={read ? [why] : [markRead, why]}
          anchor={(open) => (
            <IconButton
              icon="more-horizontal"
              size="small"
              color="quiet"
              label={t('notifications.more')}
              onPress={open}
            />
          )}
        />
      </View>
    </View>
  );
}

/** "Name · day · hours" is too long for a phone, and reads best with the day beside its hours. */
function breakAfterName(body: string): string {
  return body.replace(/^(.{5,}?) · (?=.* · )/, '$1\n');
}

function Change({ before, after }: Notification['changes'][number]): ReactNode {
  return (
    <Text color="quiet">
      <Text style={styles.struck}>{before}</Text>{' '}
      <Icon name="arrow-right" size={12} color="quiet" />{' '}
      <Text weight="bold" color="text">
        {after}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  besideMenu: { paddingRight: space.xl },
  shortcut: { marginTop: -space.xs, paddingLeft: 52, paddingRight: space.xxl },
  menu: { position: 'absolute', right: 0, bottom: 0 },
  struck: { textDecorationLine: 'line-through' },
});
