import type { ScheduleEntry } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { IsOnTint } from '@/components/ui/tint';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme } from '@/theme';
import { entryNote, entryTone } from '../helpers/entries';
import { CoverageTags } from './CoverageTags';

interface WeekEntryProps {
  entry: ScheduleEntry;
  onPress: () => void;
}

/** A working day, small enough for a cell of the week's grid. */
export function WeekEntry({ entry, onPress }: WeekEntryProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fill, border } = useTheme().tones[entryTone(entry)];
  const note = entryNote(entry, t);

  return (
    <IsOnTint value>
      <Touchable
        onPress={onPress}
        style={[styles.entry, { backgroundColor: fill, borderColor: border }]}
      >
        <Stack gap="none">
          <Text variant="caption" weight="bold">
            {t(`specialties.${entry.shift.specialty}`)}
          </Text>
          <Text variant="caption" color="quiet">
            {format.hours(entry.day ?? entry.shift)}
          </Text>
        </Stack>
        <Row gap="xs" wrap>
          <CoverageTags entry={entry} />
        </Row>
        {entry.crew.length > 0 && (
          <Text variant="caption" numberOfLines={3}>
            {entry.crew.map(({ name }) => name).join(', ')}
          </Text>
        )}
        {note && (
          <Text variant="caption" weight="medium" color={note.ink}>
            {note.text}
          </Text>
        )}
      </Touchable>
    </IsOnTint>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
  },
});
