import type { Format } from '@mendshift/contract/format';
import type { Coverage, ScheduleEntry } from '@mendshift/contract/schedule';
import type { TFunction } from 'i18next';
import type { Ink, Tone } from '@/theme';

export type Staffing = Omit<ScheduleEntry, 'day'>;

const coverageTones: Record<Coverage, Tone> = {
  open: 'info',
  short: 'warning',
  reposted: 'neutral',
  filled: 'success',
  under_way: 'success',
  completed: 'neutral',
  unfilled: 'neutral',
  cancelled: 'neutral',
};

export function isUrgent({ shift, coverage }: Staffing): boolean {
  return coverage === 'open' && shift.urgent;
}

export function entryTone(entry: Staffing): Tone {
  return isUrgent(entry) ? 'danger' : coverageTones[entry.coverage];
}

/** Nothing about it is left to fill or follow. */
export function isSettled({ coverage }: Staffing): boolean {
  return coverageTones[coverage] === 'neutral';
}

/** What the recruiter most needs to know next: who has applied, or else who is coming. */
export function entryNote(
  entry: Staffing,
  t: TFunction,
): { text: string; ink: Ink } | undefined {
  const { coverage, crew, applicantCount: count } = entry;
  if (coverage === 'open' && count > 0)
    return { text: t('schedule.crew.applicants', { count }), ink: 'link' };
  if (coverage === 'open' && crew.length === 0)
    return { text: t('schedule.crew.noApplicants'), ink: 'quiet' };
  if (isSettled(entry) || crew.length === 0) return undefined;
  if (crew.some(({ answer }) => answer === 'late'))
    return { text: t('schedule.crew.late'), ink: 'warning' };

  const part = crew.filter(({ answer }) => answer === 'confirmed').length;
  if (part === crew.length)
    return { text: t('schedule.crew.confirmed'), ink: 'success' };
  return {
    text:
      part === 0
        ? t('schedule.crew.unconfirmed')
        : t('schedule.crew.someConfirmed', { part, total: crew.length }),
    ink: 'quiet',
  };
}

/** PT · Tue, Jan 12 */
export function postingTitle({ shift }: Staffing, format: Format): string {
  const days =
    shift.date === shift.endDate
      ? format.day(shift.date)
      : format.dateRange(shift.date, shift.endDate);
  return `${shift.disciplines.join('/')} · ${days}`;
}
