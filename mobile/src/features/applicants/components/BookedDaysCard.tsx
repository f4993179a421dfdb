import type { Applicant } from '@mendshift/contract/schedule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Link } from '@/components/ui/Link';
import { nextDayOf } from '../helpers/days';
import type { ApplicantActions } from '../useApplicantActions';
import { RosterDayRow } from './RosterDayRow';

const foldedDays = 5;

interface BookedDaysCardProps {
  applicant: Applicant;
  actions: ApplicantActions;
}

/** Her days, starting from the one before her next. */
export function BookedDaysCard({
  applicant,
  actions,
}: BookedDaysCardProps): ReactNode {
  const { t } = useTranslation();
  const [isFolded, setIsFolded] = useState(true);
  const { days } = applicant;
  const next = nextDayOf(applicant);
  const from = Math.max(
    0,
    Math.min(
      next ? days.indexOf(next) - 1 : Infinity,
      days.length - foldedDays,
    ),
  );
  const shown = isFolded ? days.slice(from, from + foldedDays) : days;

  return (
    <Card title={t('applicants.profile.days')}>
      {shown.map((day) => (
        <RosterDayRow key={day.bookingId} day={day} actions={actions} />
      ))}
      {shown.length < days.length && (
        <Link
          icon="chevron-down"
          label={t('applicants.profile.allDays', { count: days.length })}
          onPress={() => setIsFolded(false)}
        />
      )}
    </Card>
  );
}
