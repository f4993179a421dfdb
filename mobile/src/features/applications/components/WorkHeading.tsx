import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MessageButton } from '@/features/chat/components/MessageButton';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useFormat } from '@/hooks/useFormat';

interface WorkHeadingProps {
  work: Pick<Booking, 'shift' | 'distanceMiles'>;
  when: string;
  amount?: string;
  /** Heads a pane, not a card. */
  large?: boolean;
  /** Tags. */
  children: ReactNode;
}

export function WorkHeading({
  work: { shift, distanceMiles },
  when,
  amount,
  large,
  children,
}: WorkHeadingProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useShiftWords().title(shift);
  const distance =
    distanceMiles === null
      ? []
      : [t('feed.card.miles', { miles: format.miles(distanceMiles) })];
  const tags = (
    <Row gap="xs" wrap>
      {children}
    </Row>
  );
  return (
    <Stack gap="sm">
      {!large && tags}
      <Stack gap="xs">
        {large ? (
          <Row align="flex-start">
            <Stack gap="sm" grow>
              {tags}
              <Text role="heading" aria-level={2} variant="headline">
                {title}
              </Text>
            </Stack>
            <MessageButton shiftId={shift.id} />
          </Row>
        ) : (
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="heading">{title}</Text>
            {amount ? <Text variant="heading">{amount}</Text> : null}
          </Row>
        )}
        <Text color="quiet">
          {[shift.facility.name, ...distance].join(' · ')}
        </Text>
      </Stack>
      <InfoRow icon="clock">{when}</InfoRow>
    </Stack>
  );
}
