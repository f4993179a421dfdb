import type { User } from '@mendshift/contract/auth';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Divider } from '@/components/ui/Divider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/services/context';

interface ChannelSwitchesProps {
  user: User;
  onChange: (change: Partial<Pick<User, 'emailOn' | 'pushOn'>>) => void;
}

export function ChannelSwitches({
  user,
  onChange,
}: ChannelSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();

  return (
    <>
      <SwitchRow
        icon="mail"
        label={t('notifications.switches.email')}
        hint={user.email}
        value={user.emailOn}
        onChange={(emailOn) => onChange({ emailOn })}
      />
      <Divider />
      <SwitchRow
        icon="smartphone"
        label={t('notifications.switches.push')}
        hint={
          push
            ? t('notifications.switches.pushHint')
            : t('notifications.switches.inAppOnly')
        }
        value={user.pushOn}
        onChange={(pushOn) => onChange({ pushOn })}
      />
      {!user.emailOn && !user.pushOn && user.role !== 'admin' && (
        <Banner
          tone="warning"
          icon="bell-off"
          message={t('notifications.switches.allOff')}
        />
      )}
    </>
  );
}
