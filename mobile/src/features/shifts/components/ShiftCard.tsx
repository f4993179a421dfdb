import type { FeedShift } from '@mendshift/contract/shifts';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Rating } from '@/components/ui/Rating';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { StatusTag } from '@/features/applications/components/StatusTag';
import { MatchRing } from '@/features/matching/components/MatchRing';
import { MatchTag } from '@/features/matching/components/MatchTag';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/theme';
import { isAlive } from '../helpers/application';
import { salaryRange } from '../helpers/salary';
import { useShiftWords } from '../useShiftWords';
import { ShiftStateTag } from './ShiftStateTag';

interface ShiftCardProps {
  shift: FeedShift;
  onPress: () => void;
  selected?: boolean;
  footer?: ReactNode;
  /** For a list in which every shift is saved. */
  hideSaved?: boolean;
}

export function ShiftCard({
  shift,
  hideSaved,
  ...card
}: ShiftCardProps): ReactNode {
  return (
    <Card {...card}>
      <Summary shift={shift} hideSaved={hideSaved} />
    </Card>
  );
}

/** A list redraws all of its rows as each page is asked for and arrives, which is in mid scroll. */
const Summary = memo(function Summary({
  shift,
  hideSaved,
}: Pick<ShiftCardProps, 'shift' | 'hideSaved'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  return (
    <>
      <Row gap="md">
        <MatchRing match={shift.match} />
        <Stack gap="none" grow>
          <Row align="flex-start">
            <Text variant="heading" grow>
              {words.title(shift)}
            </Text>
            <Pay shift={shift} />
          </Row>
          <Row>
            <Row gap="xs" grow>
              <Text color="quiet" numberOfLines={1}>
                {shift.facility.name}
              </Text>
              <Rating value={shift.facility.ratingAvg} afterText />
            </Row>
            <PayNote total={shift.estimatedTotal} />
          </Row>
        </Stack>
      </Row>
      <Row justify="space-between" wrap>
        <InfoRow icon="clock">{words.when(shift)}</InfoRow>
        <InfoRow icon="map-pin">
          {shift.distanceMiles === null
            ? `${shift.facility.city}, ${shift.facility.state}`
            : t('feed.card.miles', {
                miles: format.miles(shift.distanceMiles),
              })}
        </InfoRow>
      </Row>
      <Row gap="xs" wrap>
        {isAlive(shift.application) && (
          <StatusTag status={shift.application.status} />
        )}
        <ShiftStateTag shift={shift} />
        {shift.status === 'open' && <MatchTag match={shift.match} />}
        <Tag label={words.type(shift)} />
        {shift.saved && !hideSaved && !shift.application && (
          <Tag tone="info" icon="bookmark" label={t('feed.card.saved')} />
        )}
      </Row>
    </>
  );
});

function Pay({ shift }: { shift: FeedShift }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (shift.hourlyRate === null)
    return (
      <Text variant="heading">{salaryRange(shift, format.shortMoney)}</Text>
    );
  return (
    <Text variant="figure">
      {format.money(shift.hourlyRate)}
      <Text variant="caption" color="quiet">
        {t('feed.card.perHour')}
      </Text>
    </Text>
  );
}

/** On the smallest phones the estimate gives its room to the facility's name. */
function PayNote({ total }: { total: number | null }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (useIsNarrow() && total !== null) return null;
  return (
    <Text variant="caption" color="quiet">
      {total === null
        ? t('feed.card.perYear')
        : t('pay.estimate', { amount: format.money(Math.round(total)) })}
    </Text>
  );
}
