import {
  maxReasonLength,
  type Timesheet,
} from '@mendshift/contract/timesheets';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm, usePrompt } from '@/components/ui/questions';
import { Row } from '@/components/ui/Row';
import { useFormat } from '@/hooks/useFormat';
import { attempt, showSuccess } from '@/services/feedback';
import {
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
} from '../api';

export function DecisionButtons({
  sheet,
  size,
}: {
  sheet: Timesheet;
  size?: 'small';
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const prompt = usePrompt();
  const [sendApproval, { isLoading: isApproving }] =
    useApproveTimesheetMutation();
  const [sendRejection] = useRejectTimesheetMutation();
  const { id, revision, day } = sheet;
  const words = {
    name: day.clinicianName,
    day: format.day(day.date),
    hours: sheet.hours.toFixed(2),
    pay: format.exactMoney(sheet.pay),
  };

  async function approve(): Promise<void> {
    const question = {
      title: t('timesheets.approving.title', words),
      message: t('timesheets.approving.message', words),
      confirmLabel: t('timesheets.approve'),
    };
    if (!(await confirm(question))) return;
    await attempt(async () => {
      await sendApproval({ params: { id }, body: { revision } }).unwrap();
      showSuccess(t('timesheets.approving.done', words));
    });
  }

  function reject(): void {
    void prompt({
      title: t('timesheets.rejecting.title'),
      message: t('timesheets.rejecting.message', words),
      label: t('timesheets.rejecting.label'),
      placeholder: t('timesheets.rejecting.placeholder'),
      confirmLabel: t('timesheets.rejecting.confirm'),
      maxLength: maxReasonLength,
      onSubmit: (reason) =>
        attempt(async () => {
          await sendRejection({
            params: { id },
            body: { revision, reason },
          }).unwrap();
          showSuccess(t('timesheets.rejecting.done', words));
        }),
    });
  }

  return (
    <Row equal>
      <Button
        variant="secondary"
        size={size}
        label={t('timesheets.reject')}
        disabled={isApproving}
        onPress={reject}
      />
      <Button
        size={size}
        label={t('timesheets.approve')}
        loading={isApproving}
        onPress={() => void approve()}
      />
    </Row>
  );
}
