import type { LocalMoment } from '@mendshift/contract/core';
import {
  maxNotesLength,
  type TimesheetPage,
} from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { Pane } from '@/components/ui/Pane';
import { TextField } from '@/components/ui/TextField';
import { toClockTime } from '../helpers/clockTimes';
import { useTimesheetForm } from '../useTimesheetForm';
import { BreakField } from './BreakField';
import { ClockChangeNote } from './ClockChangeNote';
import { ClockFields } from './ClockFields';
import { HoursTiles } from './HoursTiles';
import { ProgressCard } from './ProgressCard';
import { RejectionNote } from './RejectionNote';
import { WorkedDayCard } from './WorkedDayCard';

export function TimesheetForm({ page }: { page: TimesheetPage }): ReactNode {
  const { t } = useTranslation();
  const { day, timesheet } = page;
  const { form, preview, saveDraft, isSavingDraft } = useTimesheetForm(page);
  const meant = (end: 'clockIn' | 'clockOut'): LocalMoment | undefined =>
    preview?.readings[end].find(
      (reading) => toClockTime(reading) === form.values[end],
    ) ?? preview?.readings[end][0];

  return (
    <Pane
      footer={
        <Button
          label={t(
            timesheet?.reason
              ? 'timesheets.form.resubmit'
              : 'timesheets.form.submit',
          )}
          loading={form.isSubmitting && !isSavingDraft}
          onPress={form.submit}
        />
      }
    >
      <RejectionNote sheet={timesheet} />
      <WorkedDayCard day={day} />
      <Card gap="md">
        <ClockFields field={form.field} preview={preview} date={day.date} />
        <BreakField {...form.field('breakMin')} />
        <TextField
          {...form.field('notes')}
          label={t('timesheets.notes')}
          placeholder={t('timesheets.form.notesPlaceholder')}
          limit={form.values.notes ? maxNotesLength : undefined}
          optional
          multiline
        />
      </Card>
      <HoursTiles figures={preview} hourlyRate={day.hourlyRate} />
      <ClockChangeNote from={meant('clockIn')} to={meant('clockOut')} />
      <ProgressCard>
        <Link
          icon="save"
          label={t('timesheets.form.saveDraft')}
          disabled={form.isSubmitting}
          onPress={saveDraft}
        />
      </ProgressCard>
    </Pane>
  );
}
