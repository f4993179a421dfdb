import type { Applicant } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { nextDayOf } from '../helpers/days';
import { useApplicantActions } from '../useApplicantActions';
import { ApplicantFacts } from './ApplicantFacts';
import { ApplicantHeading } from './ApplicantHeading';
import { DecisionRow, hasDecisionRow } from './DecisionRow';
import { DayButton, RosterDayRow } from './RosterDayRow';

interface ApplicantCardProps {
  applicant: Applicant;
  selected?: boolean;
  onPress: () => void;
}

export function ApplicantCard({
  applicant,
  ...card
}: ApplicantCardProps): ReactNode {
  const { t } = useTranslation();
  const actions = useApplicantActions(applicant);
  const { clinician, note, days } = applicant;

  // A contract's past days that went as planned are left to her profile.
  const nextDay = nextDayOf(applicant);
  const pressingDays = days.filter(
    (day) =>
      day.action &&
      (days.length === 1 || day === nextDay || day.action !== 'mark_no_show'),
  );
  const Day = days.length === 1 ? DayButton : RosterDayRow;
  const footer = (hasDecisionRow(applicant) || pressingDays.length > 0) && (
    <>
      {pressingDays.map((day) => (
        <Day key={day.bookingId} day={day} actions={actions} />
      ))}
      {days.length > 1 &&
        pressingDays.length > 0 &&
        hasDecisionRow(applicant) && <Divider />}
      {hasDecisionRow(applicant) && (
        <DecisionRow applicant={applicant} actions={actions} size="small" />
      )}
    </>
  );

  return (
    <View role="group" aria-label={clinician.name}>
      <Card {...card} footer={footer}>
        <ApplicantHeading applicant={applicant} />
        <ApplicantFacts applicant={applicant} />
        {note && days.length === 0 ? (
          <Text color="quiet" numberOfLines={3}>
            {t('applicants.note', { note })}
          </Text>
        ) : null}
      </Card>
    </View>
  );
}
