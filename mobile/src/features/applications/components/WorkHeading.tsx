import type { Booking } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
  return (
    <Stack gap="sm">
      <Row gap="xs" wrap>
        {children}
      </Row>
      <Row align="flex-start">
        <Stack gap="xs" grow>
          {large ? (
            <Text role="heading" aria-level={2} variant="headline">
              {title}
            </Text>
          ) : (
            <Text variant="heading">{title}</Text>
          )}
          <Text color="quiet">
            {[shift.facility.name, ...distance].join(' · ')}
          </Text>
        </Stack>
        {amount ? <Text variant="heading">{amount}</Text> : null}
      </Row>
      <InfoRow icon="clock">{when}</InfoRow>
    </Stack>
  );
}
