import type { Crowd } from '@mendshift/contract/matching';
import type { Reach } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import type { Action } from '@/components/ui/Link';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

interface ReachCardProps {
  reach: Reach;
  /** Those who already know of the posting are not in the count. */
  isEdit: boolean;
  isUpdating: boolean;
  onUseHours: (hours: { startTime: string; endTime: string }) => void;
  onMakeUrgent: () => void;
}

export function ReachCard({
  reach,
  isEdit,
  isUpdating,
  onUseHours,
  onMakeUrgent,
}: ReachCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { alerted, inRange, betterStart, ifUrgent } = reach;
  const unheardTone = isEdit ? 'neutral' : 'warning';
  const tone = alerted === 0 ? unheardTone : 'success';
  const time = betterStart && format.time(betterStart.startTime);

  const say = (
    key: 'alerted' | 'more' | 'inRange' | 'otherStart' | 'ifUrgent',
    crowd: Crowd,
  ): string =>
    t(`posting.reach.${key}${crowd === 'few' ? 'Few' : ''}`, {
      number: crowd.toLocaleString('en-US'),
      time,
    });
  const headline = isEdit ? 'more' : 'alerted';

  return (
    <Card tone={tone}>
      <Row role="status">
        {isUpdating ? (
          <Spinner color={tone} />
        ) : (
          <Icon name="radio" size={20} color={tone} />
        )}
        <Text variant="heading" grow>
          {alerted === 0
            ? t(`posting.reach.${headline}None`)
            : say(headline, alerted)}
        </Text>
      </Row>
      <Text color="quiet">
        {inRange === 0
          ? t('posting.reach.inRangeNone')
          : say('inRange', inRange)}
      </Text>
      {betterStart && (
        <Suggestion
          text={say('otherStart', betterStart.alerted)}
          label={t('posting.reach.useStart', { time })}
          onPress={() => onUseHours(betterStart)}
        />
      )}
      {ifUrgent !== null && (
        <Suggestion
          text={say('ifUrgent', ifUrgent)}
          label={t('posting.reach.makeUrgent')}
          onPress={onMakeUrgent}
        />
      )}
    </Card>
  );
}

function Suggestion({ text, ...action }: Action & { text: string }): ReactNode {
  return (
    <Row>
      <Text color="quiet" grow>
        {text}
      </Text>
      <Chip {...action} />
    </Row>
  );
}
