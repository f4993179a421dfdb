import type { Applicant } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { MessageButton } from '@/features/chat/components/MessageButton';
import { useFormat } from '@/hooks/useFormat';
import { dial } from '@/services/dial';
import type { ApplicantActions } from '../useApplicantActions';

const buttons = [
  { decision: 'release', variant: 'danger' },
  { decision: 'reject', variant: 'secondary' },
  { decision: 'shortlist', variant: 'secondary' },
  { decision: 'offer', variant: 'primary' },
] as const;

export function hasDecisionRow({ can, clinician }: Applicant): boolean {
  return clinician.phone !== null || Object.values(can).includes(true);
}

interface DecisionRowProps {
  applicant: Applicant;
  actions: ApplicantActions;
  size: 'small' | 'regular';
}

export function DecisionRow({
  applicant: { can, clinician, shift },
  actions,
  size,
}: DecisionRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, phone } = clinician;

  return (
    <Row wrap>
      <MessageButton
        shiftId={shift.id}
        clinicianId={clinician.id}
        size={size}
      />
      {phone && (
        <Button
          variant="secondary"
          size={size}
          icon="phone"
          label={format.phone(phone)}
          aria-label={t('applicants.call', {
            name,
            phone: format.phone(phone),
          })}
          onPress={() => dial(phone)}
          grow
        />
      )}
      {buttons
        .filter(({ decision }) => can[decision])
        .map(({ decision, variant }) => (
          <Button
            key={decision}
            variant={variant}
            size={size}
            label={t(`applicants.${decision}.action`)}
            loading={actions.pending === decision}
            onPress={() => void actions.decide[decision]()}
            grow
          />
        ))}
    </Row>
  );
}
