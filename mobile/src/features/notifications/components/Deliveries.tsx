import type {
  DeliveryStatus,
  Explanation,
} from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import type { Tone } from '@/theme';

const channelIcons = { email: 'mail', push: 'smartphone' } as const;

function toneOf(status: DeliveryStatus): Tone {
  if (status.startsWith('sent')) return 'success';
  if (status.startsWith('held') || status === 'retrying') return 'warning';
  return status === 'failed' ? 'danger' : 'neutral';
}

/** What became of a notification on each channel. */
export function Deliveries({
  deliveries,
}: Pick<Explanation, 'deliveries'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (
    <Stack>
      {deliveries.map(({ channel, status, at }) => (
        <ListRow
          key={channel}
          leading={
            <Avatar icon={channelIcons[channel]} tone={toneOf(status)} />
          }
          title={t(`notifications.channels.${channel}`)}
          subtitle={t(`notifications.delivery.${status}`, {
            when: at.date === today ? format.clock(at) : format.moment(at),
          })}
        />
      ))}
      {deliveries.some(({ status }) => toneOf(status) === 'success') && (
        <Text variant="caption" color="quiet">
          {t('notifications.sentMeans')}
        </Text>
      )}
    </Stack>
  );
}
