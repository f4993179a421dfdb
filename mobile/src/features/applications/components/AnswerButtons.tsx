import type {
  BookedDay,
  BookingAnswer,
} from '@mendshift/contract/applications';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { attempt, showSuccess } from '@/services/feedback';
import { useAnswerBookingMutation } from '../api';
import { useCallOut } from '../useCallOut';
import { LateSheet } from './LateSheet';

interface AnswerButtonsProps {
  day: BookedDay;
  size?: 'small';
  /** The choice that an email's button led to. Its question opens, and nothing is sent until she answers it. */
  intent?: string;
}

export function canAnswer({ can }: BookedDay): boolean {
  return can.callOut || can.reportLate;
}

export function AnswerButtons({
  day,
  size,
  intent,
}: AnswerButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { id, can } = day;
  const [answer, { isLoading }] = useAnswerBookingMutation();
  const [isAskingLate, setAskingLate] = useState(
    intent === 'late' && can.reportLate,
  );
  const callOut = useCallOut('day', id, useFormat().when(day));
  const hasAsked = useRef(false);

  useEffect(() => {
    if (intent === 'cant' && can.callOut && !hasAsked.current) callOut();
    hasAsked.current = true;
  }, [intent, can.callOut, callOut]);

  const send = (body: BookingAnswer): void =>
    void attempt(async () => {
      await answer({ params: { id }, body }).unwrap();
      setAskingLate(false);
      showSuccess(t('reminders.told'));
    });

  const late = can.reportLate && (
    <Button
      variant="secondary"
      size={size}
      label={t('reminders.late')}
      onPress={() => setAskingLate(true)}
    />
  );
  const confirm = can.confirm && (
    <Button
      size={size}
      label={t('reminders.confirm')}
      loading={isLoading && !isAskingLate}
      onPress={() => send({ answer: 'confirmed' })}
    />
  );
  const showsAll = !size && can.confirm && can.reportLate;
  return (
    <>
      <Stack gap="sm">
        <Row equal>
          {can.callOut && (
            <Button
              variant="secondary"
              size={size}
              label={t('reminders.cant')}
              onPress={callOut}
            />
          )}
          {showsAll ? late : confirm || late}
        </Row>
        {showsAll && confirm}
      </Stack>
      <LateSheet
        visible={isAskingLate}
        initialMinutes={day.lateMinutes}
        isSending={isLoading}
        onSend={(lateMinutes) => send({ answer: 'late', lateMinutes })}
        onClose={() => setAskingLate(false)}
      />
    </>
  );
}
