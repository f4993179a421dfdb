import type { TimesheetState } from '@mendshift/contract/timesheets';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

export const stateLooks: Record<
  TimesheetState,
  { icon: IconName; tone: Tone }
> = {
  not_due: { icon: 'file-text', tone: 'neutral' },
  due: { icon: 'file-plus', tone: 'warning' },
  draft: { icon: 'edit-2', tone: 'warning' },
  submitted: { icon: 'send', tone: 'info' },
  approved: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'corner-up-left', tone: 'danger' },
};
