import type { Applicant } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoRow } from '@/components/ui/InfoRow';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { nextDayOf } from '../helpers/days';

/** What bears on the recruiter's next step. */
export function ApplicantFacts({
  applicant,
}: {
  applicant: Applicant;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const {
    status,
    closedReason,
    licensed,
    offerExpiresAt,
    changeUnseen,
    shift,
  } = applicant;
  const isWaiting = status !== 'accepted' && !closedReason;
  const state = format.state(shift.facility.state);
  const nextDay = shift.type === 'short_term' && nextDayOf(applicant);

  return (
    <>
      {isWaiting && (
        <InfoRow
          icon={licensed ? 'shield' : 'shield-off'}
          color={licensed ? 'quiet' : 'warning'}
        >
          {t(licensed ? 'applicants.licensed' : 'applicants.unlicensed', {
            state,
          })}
        </InfoRow>
      )}
      {status === 'offered' && offerExpiresAt && (
        <InfoRow icon="clock">
          {t('applicants.offerExpires', {
            duration: format.duration(
              Math.max(1, (Date.parse(offerExpiresAt) - now) / 60_000),
            ),
          })}
        </InfoRow>
      )}
      {closedReason && (
        <InfoRow icon="info">{t(`applicants.closed.${closedReason}`)}</InfoRow>
      )}
      {nextDay && !nextDay.action && (
        <InfoRow icon="calendar">
          {t('applicants.nextDay', { day: format.day(nextDay.date) })}
        </InfoRow>
      )}
      {changeUnseen && (
        <InfoRow icon="eye-off" color="warning">
          {t('applicants.changeUnseen')}
        </InfoRow>
      )}
    </>
  );
}
