import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, as are `min` and `max`. */
  value: string | null | undefined;
  onChange: (date: string) => void;
  min?: string;
  max?: string;
  /** Jan 12, 2027 in place of Tue, Jan 12. */
  withYear?: boolean;
  placeholder?: string;
  disabled?: boolean;
}

// Without a last date, browsers take six digits for the year.
const lastDate = '2099-12-31';

export function DateField({
  value,
  onChange,
  min,
  max = lastDate,
  withYear,
  placeholder,
  disabled,
  ...frame
}: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = withYear ? format.date : format.day;
  return (
    <Field {...frame}>
      <MomentInput
        {...{ min, max, disabled, onChange }}
        mode="date"
        icon="calendar"
        label={frame.label}
        value={value ?? ''}
        text={value ? inWords(value) : (placeholder ?? t('kit.choose'))}
        invalid={Boolean(frame.error)}
      />
    </Field>
  );
}
