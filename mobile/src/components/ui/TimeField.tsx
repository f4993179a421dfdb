import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Field, type FieldProps } from './Field';
import type { IconName } from './Icon';
import { MomentInput } from './MomentInput';

interface TimeFieldProps extends FieldProps {
  /** `HH:mm` */
  value: string | null | undefined;
  onChange: (time: string) => void;
  /** `null` leaves the icon out, where room is short. */
  icon?: IconName | null;
  disabled?: boolean;
}

export function TimeField({
  value,
  onChange,
  icon = 'clock',
  disabled,
  ...frame
}: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Field {...frame}>
      <MomentInput
        mode="time"
        icon={icon ?? undefined}
        label={frame.label}
        value={value ?? ''}
        text={value ? format.time(value) : t('kit.choose')}
        invalid={Boolean(frame.error)}
        disabled={disabled}
        onChange={onChange}
      />
    </Field>
  );
}
