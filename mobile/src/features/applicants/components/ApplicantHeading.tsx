import type { Applicant } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { StandingTag } from './StandingTag';

export function ApplicantHeading({
  applicant,
}: {
  applicant: Applicant;
}): ReactNode {
  const { t } = useTranslation();
  const { clinician, shift } = applicant;
  const specialty = clinician.specialties.includes(shift.specialty)
    ? shift.specialty
    : clinician.specialties[0];
  const background = [
    clinician.discipline,
    t('applicants.years', { count: clinician.yearsExp }),
    specialty && t(`specialties.${specialty}`),
  ];

  return (
    <Row gap="md">
      <Avatar name={clinician.name} />
      <Stack gap="none" grow>
        <Row gap="xs" justify="space-between" wrap>
          <Text variant="heading">{clinician.name}</Text>
          <StandingTag applicant={applicant} />
        </Row>
        <Text color="quiet">{background.filter(Boolean).join(' · ')}</Text>
      </Stack>
    </Row>
  );
}
