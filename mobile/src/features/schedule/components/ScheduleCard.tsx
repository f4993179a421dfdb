import type { ScheduleEntry } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useFormat } from '@/hooks/useFormat';
import { entryNote, entryTone, isSettled } from '../helpers/entries';
import { CoverageTags } from './CoverageTags';
import { CrewAvatars } from './CrewAvatars';

interface ScheduleCardProps {
  entry: ScheduleEntry;
  selected: boolean;
  onPress: () => void;
}

export function ScheduleCard({ entry, ...card }: ScheduleCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useShiftWords();
  const { shift, day, crew, daysToCover } = entry;
  const note = entryNote(entry, t);

  return (
    <Card {...card} tone={isSettled(entry) ? undefined : entryTone(entry)}>
      <Row justify="space-between" wrap>
        <Text variant="heading">{words.title(shift)}</Text>
        <Row gap="xs">
          <CoverageTags entry={entry} />
        </Row>
      </Row>
      <InfoRow icon="clock">{`${format.hours(day ?? shift)} · ${words.pay(shift)}`}</InfoRow>
      {shift.type === 'short_term' && (
        <InfoRow icon="repeat">{`${words.type(shift)} · ${format.dateRange(shift.date, shift.endDate)}`}</InfoRow>
      )}
      {!day && daysToCover > 0 && (
        <InfoRow icon="alert-triangle" color="warning">
          {t('schedule.daysToCover', { count: daysToCover })}
        </InfoRow>
      )}
      {shift.type === 'full_time' && (
        <InfoRow icon="briefcase">{`${words.type(shift)} · ${words.weekdays(shift)}`}</InfoRow>
      )}
      {(crew.length > 0 || !isSettled(entry)) && (
        <Row justify="space-between">
          <CrewAvatars entry={entry} />
          {note && (
            <Text variant="label" color={note.ink} align="right">
              {note.text}
            </Text>
          )}
        </Row>
      )}
    </Card>
  );
}
