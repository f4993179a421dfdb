import type { Attendance, RosterDay } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import type { Tone } from '@/theme';

const looks: Record<Attendance, { tone: Tone; icon: IconName }> = {
  booked: { tone: 'info', icon: 'calendar' },
  unconfirmed: { tone: 'warning', icon: 'bell' },
  confirmed: { tone: 'success', icon: 'check' },
  late: { tone: 'warning', icon: 'clock' },
  completed: { tone: 'neutral', icon: 'check' },
  no_show: { tone: 'danger', icon: 'user-x' },
  called_out: { tone: 'danger', icon: 'x' },
  cancelled: { tone: 'neutral', icon: 'x' },
};

export function AttendanceTag({ day }: { day: RosterDay }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag
      {...looks[day.attendance]}
      label={t(`applicants.attendance.${day.attendance}`, {
        minutes: day.lateMinutes,
      })}
    />
  );
}
