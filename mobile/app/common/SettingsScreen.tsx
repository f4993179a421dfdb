import { languages } from '@mendshift/contract/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { isTabOf } from '@/constants/tabs';
import {
  DeleteAccountRow,
  DownloadDataRow,
  SignOutRow,
} from '@/features/accounts/components/AccountActions';
import { useChangeAccount } from '@/features/auth/useChangeAccount';
import { useUser } from '@/features/auth/useUser';
import { ChannelSwitches } from '@/features/notifications/components/ChannelSwitches';
import { useGo } from '@/hooks/useGo';
import { languageNames } from '@/locales';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const user = useUser();
  const changeAccount = useChangeAccount();
  const role = t(`auth.roles.${user.role}`);

  return (
    <Screen
      title={t('common.screens.Settings')}
      width="form"
      onBack={isTabOf(user.role, 'Settings') ? undefined : go.back}
    >
      <Card>
        <ListRow
          leading={<Avatar name={user.name ?? user.email} />}
          title={user.name ?? role}
          subtitle={user.email}
        />
      </Card>
      <Card title={t('settings.language')}>
        <Segments
          role="radio"
          label={t('settings.language')}
          options={languages.map((value) => ({
            value,
            label: languageNames[value],
          }))}
          value={user.language}
          onChange={(language) => changeAccount({ language })}
          fill
        />
      </Card>
      <Card title={t('common.screens.NotificationSettings')}>
        <ChannelSwitches user={user} onChange={changeAccount} />
        <Divider />
        <ListRow
          icon="sliders"
          title={t('settings.moreNotifications')}
          subtitle={t('settings.moreNotificationsHint')}
          onPress={() => go.to('NotificationSettings')}
        />
      </Card>
      <Card title={t('settings.account')}>
        <DownloadDataRow />
        <Divider />
        <SignOutRow />
        <Divider />
        <DeleteAccountRow />
      </Card>
      <Card>
        <ListRow
          icon="info"
          title={t('settings.about')}
          onPress={() => go.to('About')}
        />
      </Card>
    </Screen>
  );
}
