import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import type { FieldProps } from '@/components/ui/Field';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';

interface BreakFieldProps extends Pick<FieldProps, 'error' | 'ref'> {
  label?: string;
  value: number | string;
  onChange: (minutes: number | string) => void;
}

const usualMinutes: (number | string)[] = [0, 15, 30, 45, 60];
const other = 'other';

export function BreakField({
  label,
  value,
  onChange,
  error,
  ref,
}: BreakFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isTyped, setIsTyped] = useState(!usualMinutes.includes(value));
  const options = [
    ...usualMinutes.map((minutes) => ({
      value: minutes,
      label: String(minutes),
    })),
    { value: other, label: t('timesheets.form.otherBreak') },
  ];

  function choose(choice: number | string): void {
    setIsTyped(choice === other);
    if (choice !== other) onChange(choice);
  }

  return (
    <Stack gap="xs">
      <Chips
        label={label ?? t('timesheets.form.breakMinutes')}
        options={options}
        value={isTyped ? other : value}
        onChange={choose}
        error={isTyped ? undefined : error}
        ref={ref}
      />
      {isTyped && (
        <TextField
          label={t('timesheets.form.otherBreakLabel')}
          hideLabel
          icon="coffee"
          inputMode="numeric"
          selectTextOnFocus
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </Stack>
  );
}
