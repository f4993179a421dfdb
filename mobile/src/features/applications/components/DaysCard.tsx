import type { BookedDay } from '@mendshift/contract/applications';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { DayTags } from './DayTags';

interface DaysCardProps {
  days: BookedDay[];
  onOpen: (bookingId: string) => void;
}

const foldedCount = 5;

/** Folded, a long contract shows the days around today. */
export function DaysCard({ days, onOpen }: DaysCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [isUnfolded, setUnfolded] = useState(false);
  const behind = days.filter(({ date }) => date < today).length;
  const from = Math.max(0, Math.min(behind - 1, days.length - foldedCount));
  const shown = isUnfolded ? days : days.slice(from, from + foldedCount);
  const toggle = {
    label: t(
      isUnfolded
        ? 'myShifts.application.fewerDays'
        : 'myShifts.application.allDays',
    ),
    onPress: () => setUnfolded(!isUnfolded),
  };
  return (
    <Card
      title={t('myShifts.application.days', { count: days.length })}
      action={days.length > foldedCount ? toggle : undefined}
    >
      {shown.map((day) => (
        <Fragment key={day.id}>
          <Divider />
          <Touchable role="button" onPress={() => onOpen(day.id)}>
            <Row>
              <Row grow wrap justify="space-between">
                <Stack gap="xs">
                  <Text variant="label">{format.day(day.date)}</Text>
                  <Text color="quiet">{format.hours(day)}</Text>
                </Stack>
                <DayTags day={day} brief />
              </Row>
              <Icon name="chevron-right" color="quiet" />
            </Row>
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}
