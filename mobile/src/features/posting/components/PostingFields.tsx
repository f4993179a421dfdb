import { disciplines, shiftTypes } from '@mendshift/contract/core';
import type { PostingDetail } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Chips } from '@/components/ui/Chips';
import { Segments } from '@/components/ui/Segments';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import type { Form } from '@/hooks/useForm';
import type { PostingValues } from '../helpers/postingValues';
import type { Previews } from '../usePreviews';
import { DaysSummary } from './DaysSummary';
import { PayFields } from './PayFields';
import { ReachCard } from './ReachCard';
import { RequirementsField } from './RequirementsField';
import { WhenFields } from './WhenFields';

interface PostingFieldsProps {
  form: Pick<Form<PostingValues>, 'field' | 'values' | 'formState' | 'trigger'>;
  previews: Previews;
  today: string;
  timeZone: string;
  /** The posting that is being edited. */
  edited: PostingDetail | undefined;
}

export function PostingFields({
  form,
  previews,
  today,
  timeZone,
  edited,
}: PostingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values } = form;
  const { days, problems, reach } = previews;
  const field: typeof form.field = (name) => {
    const props = form.field(name);
    return {
      ...props,
      error: props.error ?? problems[name],
      onChange: (value) => {
        props.onChange(value);
        // One field can mend another, as a later date mends a start that has passed.
        if (form.formState.isSubmitted) void form.trigger();
      },
    };
  };

  return (
    <>
      {!edited && (
        <Segments
          {...field('type')}
          role="radio"
          label={t('posting.fields.type')}
          options={shiftTypes.map((value) => ({
            value,
            label: t(`shiftTypes.${value}`),
          }))}
          fill
        />
      )}
      <Chips
        {...field('disciplines')}
        multiple
        label={t('posting.fields.disciplines')}
        options={disciplines.map((value) => ({ value, label: value }))}
      />
      <WhenFields
        form={{ field, values }}
        today={today}
        timeZone={timeZone}
        hasStarted={edited?.hasStarted ?? false}
      />
      <PayFields form={{ field, values }} filled={edited?.shift.filled ?? 0} />
      {days && <DaysSummary preview={days} values={values} />}
      <SwitchRow
        {...field('urgent')}
        label={t('posting.fields.urgent')}
        hint={t('posting.fields.urgentHint')}
      />
      {!edited?.hasStarted &&
        (typeof reach === 'string' ? (
          <Banner
            tone="neutral"
            icon="radio"
            message={t(`posting.reach.${reach}`)}
            action={
              reach === 'failed'
                ? { label: t('common.retry'), onPress: previews.recount }
                : undefined
            }
          />
        ) : (
          <ReachCard
            reach={reach}
            isEdit={Boolean(edited)}
            isUpdating={previews.isCounting}
            onUseHours={({ startTime, endTime }) => {
              field('startTime').onChange(startTime);
              field('endTime').onChange(endTime);
            }}
            onMakeUrgent={() => field('urgent').onChange(true)}
          />
        ))}
      <TextField
        {...field('description')}
        label={t('posting.fields.description')}
        placeholder={t('posting.fields.descriptionExample')}
        multiline
        optional
      />
      <RequirementsField field={field} />
      <TextField
        {...field('arrivalNotes')}
        label={t('posting.fields.arrivalNotes')}
        placeholder={t('posting.fields.arrivalNotesExample')}
        hint={t('posting.fields.arrivalNotesHint')}
        multiline
        optional
      />
    </>
  );
}
