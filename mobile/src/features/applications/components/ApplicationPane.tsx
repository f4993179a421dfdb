import {
  isOpen,
  type ApplicationDetail,
} from '@mendshift/contract/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { Pane } from '@/components/ui/Pane';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Stack } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { PayBreakdown } from '@/features/shifts/components/PayBreakdown';
import { ShiftCard } from '@/features/shifts/components/ShiftCard';
import { useShiftWords } from '@/features/shifts/useShiftWords';
import { useGo } from '@/hooks/useGo';
import { useGetMyApplicationQuery } from '../api';
import { standingLook } from '../helpers/looks';
import { useCallOut } from '../useCallOut';
import { AnswerButtons, canAnswer } from './AnswerButtons';
import { DaysCard } from './DaysCard';
import { HistoryCard } from './HistoryCard';
import { OfferButtons } from './OfferButtons';
import { OfferNotes } from './OfferNotes';
import { StatusTag } from './StatusTag';
import { WithdrawButton } from './WithdrawButton';
import { WorkHeading } from './WorkHeading';

export function ApplicationPane({
  applicationId,
}: {
  applicationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const query = useGetMyApplicationQuery({ params: { id: applicationId } });

  function mainAction(application: ApplicationDetail): ReactNode {
    const {
      shiftId,
      offer,
      can,
      days: [day, ...otherDays],
    } = application;
    if (offer) return <OfferButtons application={application} offer={offer} />;
    if (can.withdraw) return <WithdrawButton applicationId={applicationId} />;
    if (can.reapply)
      return (
        <Button
          label={t('myShifts.application.reapply')}
          onPress={() => go.to('ShiftDetail', { shiftId })}
        />
      );
    if (can.review)
      return (
        <Button
          label={t('myShifts.booking.review')}
          onPress={() => go.to('Review', { applicationId })}
        />
      );
    return (
      day &&
      otherDays.length === 0 &&
      canAnswer(day) && <AnswerButtons day={day} />
    );
  }

  return (
    <QueryState query={query}>
      {(application) => (
        <Pane onRefresh={query.refetch} footer={mainAction(application)}>
          <Outlook application={application} />
          <Particulars application={application} />
        </Pane>
      )}
    </QueryState>
  );
}

/** What it is, and where it stands. */
function Outlook({
  application,
}: {
  application: ApplicationDetail;
}): ReactNode {
  const { t } = useTranslation();
  const words = useShiftWords();
  const go = useGo();
  const { shift, status, closedReason, closingNote, offer, replacements } =
    application;
  return (
    <>
      <Stack gap="sm">
        <WorkHeading large work={application} when={words.when(shift)}>
          <StatusTag status={status} closedReason={closedReason} />
          <Tag tone="info" label={words.type(shift)} />
        </WorkHeading>
        {shift.type !== 'per_diem' && (
          <InfoRow icon="repeat">{words.weekdays(shift)}</InfoRow>
        )}
      </Stack>
      {offer && (
        <Card
          tone="warning"
          title={t('myShifts.offer.from', { facility: shift.facility.name })}
        >
          {/* A missing license has its own banner, with the way to add one. */}
          <OfferNotes
            offer={application.licensed ? offer : { ...offer, blocked: null }}
          />
        </Card>
      )}
      {closedReason && (
        <Banner
          {...standingLook(application)}
          message={t(`myShifts.closed.${closedReason}`)}
        >
          {closingNote ? (
            <Text selectable>
              {t('myShifts.application.quote', { note: closingNote })}
            </Text>
          ) : null}
        </Banner>
      )}
      {isOpen(status) && !application.licensed && (
        <Banner
          tone="warning"
          icon="shield"
          message={t('myShifts.application.unlicensed', {
            state: shift.facility.state,
          })}
          action={{
            label: t('myShifts.application.licenses'),
            onPress: () => go.to('Licenses'),
          }}
        />
      )}
      {replacements.length > 0 && (
        <SectionLabel>{t('myShifts.application.replacements')}</SectionLabel>
      )}
      {replacements.map((other) => (
        <ShiftCard
          key={other.id}
          shift={other}
          onPress={() => go.to('ShiftDetail', { shiftId: other.id })}
        />
      ))}
      {isOpen(status) && <PayBreakdown shift={shift} />}
    </>
  );
}

function Particulars({
  application: { id, shift, days, note, history, can },
}: {
  application: ApplicationDetail;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const callOut = useCallOut('rest', id, useShiftWords().when(shift));
  return (
    <>
      {days.length > 0 && (
        <DaysCard
          days={days}
          onOpen={(bookingId) => go.to('Booking', { bookingId })}
        />
      )}
      {note ? (
        <Card title={t('myShifts.application.note')}>
          <Text selectable>{note}</Text>
        </Card>
      ) : null}
      <HistoryCard history={history} />
      <Card>
        <ListRow
          icon="file-text"
          title={t('myShifts.seePosting')}
          onPress={() => go.to('ShiftDetail', { shiftId: shift.id })}
        />
        {can.callOut && days.length > 1 && (
          <ListRow
            danger
            icon="x-circle"
            title={t('myShifts.application.leave')}
            onPress={callOut}
          />
        )}
      </Card>
    </>
  );
}
