import type { HoursPreview } from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import type { FieldProps } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { TimeField } from '@/components/ui/TimeField';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/theme';
import { toClockTime, wallTimeOf } from '../helpers/clockTimes';

const ends = ['clockIn', 'clockOut'] as const;
type End = (typeof ends)[number];
const icons = { clockIn: 'log-in', clockOut: 'log-out' } as const;

interface ClockFieldsProps {
  field: (name: End) => Pick<FieldProps, 'error' | 'ref'> & {
    value: string;
    onChange: (clockTime: string) => void;
  };
  preview: HoursPreview | undefined;
  /** A time on any other date says which. */
  date: string;
}

export function ClockFields({
  field,
  preview,
  date,
}: ClockFieldsProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isNarrow = useIsNarrow();

  function timeField(end: End): ReactNode {
    const { value, onChange, error, ref } = field(end);
    const problem = preview?.problems[end];
    const readDate = preview?.readings[end][0]?.date ?? date;
    return (
      <TimeField
        key={end}
        ref={ref}
        label={t(`timesheets.${end}`)}
        icon={isNarrow ? null : icons[end]}
        value={wallTimeOf(value)}
        onChange={onChange}
        hint={readDate === date ? undefined : format.day(readDate)}
        error={
          preview
            ? problem &&
              t(`problems.${problem.code}`, { replace: problem.values })
            : error
        }
      />
    );
  }

  function whichOfTwo(end: End): ReactNode {
    const [first, second] = preview?.readings[end] ?? [];
    if (!first || !second) return null;
    const { value, onChange } = field(end);
    const options = [
      {
        value: toClockTime(first),
        label: t('timesheets.form.first', { zone: first.zoneLabel }),
      },
      {
        value: toClockTime(second),
        label: t('timesheets.form.second', { zone: second.zoneLabel }),
      },
    ];
    return (
      <Chips
        key={end}
        label={t('timesheets.form.which', { time: format.time(first.time) })}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }

  return (
    <>
      <Row equal>{ends.map(timeField)}</Row>
      {ends.map(whichOfTwo)}
    </>
  );
}
