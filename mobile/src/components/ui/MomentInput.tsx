import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';
import { Button } from './Button';
import { FieldButton } from './FieldButton';
import type { MomentInputProps } from './platformInputs';
import { Sheet } from './Sheet';

const templates = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// No clock changes on this day, so every time of day exists on it.
const plainDay = '2001-01-15';

/** Android opens the system's dialog; iOS has none, so its picker goes in a sheet. */
export function MomentInput({
  mode,
  value,
  min,
  max,
  onChange,
  ...box
}: MomentInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const picker = {
    mode,
    minimumDate: min ? dayjs(min).toDate() : undefined,
    maximumDate: max ? dayjs(max).endOf('day').toDate() : undefined,
  };

  function choose(date: Date): void {
    setDraft(undefined);
    onChange(dayjs(date).format(templates[mode]));
  }

  function open(): void {
    // iOS shows the first allowed day in place of an earlier one, and reports no change.
    const day = min && value < min ? min : value || undefined;
    const start = dayjs(
      mode === 'time' ? `${plainDay}T${value || '08:00'}` : day,
    ).toDate();
    if (Platform.OS === 'ios') setDraft(start);
    else
      DateTimePickerAndroid.open({
        ...picker,
        value: start,
        onValueChange: (_event, date) => choose(date),
      });
  }

  return (
    <>
      <FieldButton {...box} isPlaceholder={!value} onPress={open} />
      {draft && (
        <Sheet
          visible
          title={box.label}
          onClose={() => setDraft(undefined)}
          footer={
            <Button label={t('kit.done')} onPress={() => choose(draft)} />
          }
        >
          <DateTimePicker
            {...picker}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${i18n.language}-US`}
            accentColor={colors.action}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
