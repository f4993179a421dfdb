import { isOpen, type MyApplication } from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { TimesheetStatus } from '@/features/timesheets/components/TimesheetStatus';
import { standingLook } from '../helpers/looks';
import { OfferButtons } from './OfferButtons';
import { OfferNotes } from './OfferNotes';
import { StatusTag } from './StatusTag';
import { WorkHeading } from './WorkHeading';

interface ApplicationCardProps {
  application: MyApplication;
  selected: boolean;
  onPress: () => void;
}

export function ApplicationCard({
  application,
  ...card
}: ApplicationCardProps): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const { shift, status, closedReason, offer, timesheet, licensed } =
    application;
  const isTinted = status === 'offered' || status === 'accepted';
  return (
    <Card
      {...card}
      tone={isTinted ? standingLook(application).tone : undefined}
      footer={
        offer && (
          <OfferButtons application={application} offer={offer} size="small" />
        )
      }
    >
      <WorkHeading
        work={application}
        when={words.when(shift)}
        amount={words.pay(shift)}
      >
        <StatusTag status={status} closedReason={closedReason} />
        {timesheet && <TimesheetStatus state={timesheet} />}
      </WorkHeading>
      {shift.type !== 'per_diem' && (
        <InfoRow icon="repeat">{`${words.type(shift)} · ${words.weekdays(shift)}`}</InfoRow>
      )}
      {offer && <OfferNotes offer={offer} />}
      {!offer && !licensed && isOpen(status) && (
        <InfoRow icon="shield" color="warning" iconColor="warning">
          {t('myShifts.application.unlicensed', {
            state: shift.facility.state,
          })}
        </InfoRow>
      )}
    </Card>
  );
}
