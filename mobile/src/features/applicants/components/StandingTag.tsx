import type { Applicant } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/Tag';
import { standingLook } from '@/features/applications/helpers/looks';
import { nextDayOf } from '../helpers/days';
import { AttendanceTag } from './AttendanceTag';

/** The application's status, or once she is booked, whether she is coming. */
export function StandingTag({
  applicant,
}: {
  applicant: Applicant;
}): ReactNode {
  const { t } = useTranslation();
  const { status, days } = applicant;
  const day = days.length === 1 ? days[0] : nextDayOf(applicant);
  if (status === 'accepted' && day) return <AttendanceTag day={day} />;
  return (
    <Tag
      tone={standingLook(applicant).tone}
      label={t(`applicants.status.${status}`)}
    />
  );
}
