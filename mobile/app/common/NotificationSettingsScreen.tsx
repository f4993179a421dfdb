import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { QueryState } from '@/components/ui/QueryState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { deviceZone } from '@/constants/device';
import { useChangeAccount } from '@/features/auth/useChangeAccount';
import { useUser } from '@/features/auth/useUser';
import {
  useGetAlertSettingsQuery,
  useSendTestAlertMutation,
} from '@/features/notifications/api';
import { ChannelSwitches } from '@/features/notifications/components/ChannelSwitches';
import { Deliveries } from '@/features/notifications/components/Deliveries';
import { DigestCard } from '@/features/notifications/components/DigestCard';
import { LeadTimeCard } from '@/features/notifications/components/LeadTimeCard';
import { QuietHoursCard } from '@/features/notifications/components/QuietHoursCard';
import { TopicsCard } from '@/features/notifications/components/TopicsCard';
import {
  useChangeSettings,
  type SettingsEditor,
} from '@/features/notifications/useChangeSettings';
import { useExplanation } from '@/features/notifications/useExplanation';
import { useGo } from '@/hooks/useGo';
import { attempt } from '@/services/feedback';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const user = useUser();
  const changeAccount = useChangeAccount();
  const actions = useChangeSettings();
  const query = useGetAlertSettingsQuery();
  const isClinician = user.role === 'clinician';

  return (
    <Screen
      title={t('common.screens.NotificationSettings')}
      width="form"
      onBack={go.back}
    >
      <Card title={t('notifications.channelsTitle')}>
        <ChannelSwitches user={user} onChange={changeAccount} />
        <SendTest />
      </Card>
      <QueryState query={query}>
        {(settings) => (
          <>
            {isClinician && <LeadTimeCard settings={settings} {...actions} />}
            <QuietHoursCard settings={settings} {...actions} />
            {isClinician && <DigestCard settings={settings} {...actions} />}
            <ZoneNote settings={settings} />
            <TopicsCard
              settings={settings}
              {...actions}
              isOn={{ email: user.emailOn, push: user.pushOn }}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function SendTest(): ReactNode {
  const { t } = useTranslation();
  const [sendTest, { data: test, isLoading, reset }] =
    useSendTestAlertMutation();

  return (
    <>
      <Button
        variant="secondary"
        size="small"
        icon="send"
        label={t('notifications.test.send')}
        loading={isLoading}
        onPress={() => void attempt(() => sendTest().unwrap())}
      />
      {test && (
        <Sheet visible title={t('notifications.test.title')} onClose={reset}>
          <TestOutcome id={test.id} />
        </Sheet>
      )}
    </>
  );
}

function TestOutcome({ id }: { id: string }): ReactNode {
  return (
    <QueryState query={useExplanation(id)} skeletonCount={1}>
      {({ deliveries }) => <Deliveries deliveries={deliveries} />}
    </QueryState>
  );
}

function ZoneNote({ settings }: Pick<SettingsEditor, 'settings'>): ReactNode {
  const { t } = useTranslation();
  const changeAccount = useChangeAccount();
  if (!settings.quietHours && !settings.digestAt) return null;

  return (
    <Row wrap>
      <Text variant="caption" color="quiet">
        {t('notifications.zone.note', { zone: settings.zoneLabel })}
      </Text>
      {deviceZone !== undefined && deviceZone !== settings.timeZone && (
        <Link
          size="small"
          label={t('notifications.zone.useDevice')}
          onPress={() => changeAccount({ timeZone: deviceZone })}
        />
      )}
    </Row>
  );
}
