import {
  clockedTimes,
  timesheetEntry,
  type HoursPreview,
  type TimesheetEntry,
  type TimesheetPage,
} from '@mendshift/contract/timesheets';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useDebounced } from '@/hooks/useDebounced';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm, type Form } from '@/hooks/useForm';
import { attempt, showSuccess } from '@/services/feedback';
import {
  usePreviewHoursQuery,
  useSaveTimesheetDraftMutation,
  useSubmitTimesheetMutation,
} from './api';
import { toClockTime } from './helpers/clockTimes';

type Typed = z.input<typeof timesheetEntry>;

interface TimesheetForm {
  form: Form<Typed, TimesheetEntry>;
  preview: HoursPreview | undefined;
  saveDraft: () => void;
  isSavingDraft: boolean;
}

function firstValues({ day, timesheet }: TimesheetPage): Typed {
  if (!timesheet)
    return {
      clockIn: day.startTime,
      clockOut: day.endTime,
      breakMin: day.breakMin,
      notes: '',
    };
  const { localClockIn, localClockOut, breakMin, notes } = timesheet;
  return {
    clockIn: toClockTime(localClockIn),
    clockOut: toClockTime(localClockOut),
    breakMin,
    notes,
  };
}

/** The server counts the hours as she types, since only it knows the facility's zone. */
function usePreview(
  bookingId: string,
  { clockIn, clockOut, breakMin }: Typed,
): HoursPreview | undefined {
  const times = useMemo(
    () => clockedTimes.safeParse({ clockIn, clockOut, breakMin }).data,
    [clockIn, clockOut, breakMin],
  );
  const query = useDebounced(times);
  const { data, isError } = usePreviewHoursQuery(
    query ? { params: { id: bookingId }, query } : skipToken,
  );
  return query && !isError ? data : undefined;
}

export function useTimesheetForm(page: TimesheetPage): TimesheetForm {
  const { t } = useTranslation();
  const { bookingId, facilityName } = page.day;
  const [submit] = useSubmitTimesheetMutation();
  const [save, { isLoading: isSavingDraft }] = useSaveTimesheetDraftMutation();

  const form = useForm({
    schema: timesheetEntry,
    defaultValues: firstValues(page),
    onSubmit: async (entry) => {
      await submit({ body: { ...entry, bookingId } }).unwrap();
      showSuccess(t('timesheets.form.sent', { facility: facilityName }));
    },
  });
  useDiscardGuard(form.isUnsaved);

  async function keepDraft(body: TimesheetEntry): Promise<void> {
    await save({ params: { id: bookingId }, body }).unwrap();
    form.reset(form.getValues());
    showSuccess(t('timesheets.form.draftSaved'));
  }

  return {
    form,
    preview: usePreview(bookingId, form.values),
    saveDraft: () => void attempt(form.handleSubmit(keepDraft)),
    isSavingDraft,
  };
}
