import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/questions';
import { attempt } from '@/services/feedback';
import { useWithdrawMutation } from '../api';

export function WithdrawButton({
  applicationId,
}: {
  applicationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [withdraw, { isLoading }] = useWithdrawMutation();

  async function ask(): Promise<void> {
    const isSure = await confirm({
      title: t('myShifts.withdraw.title'),
      message: t('myShifts.withdraw.message'),
      confirmLabel: t('myShifts.withdraw.confirm'),
      danger: true,
    });
    if (isSure)
      await attempt(() =>
        withdraw({ params: { id: applicationId }, body: {} }).unwrap(),
      );
  }

  return (
    <Button
      variant="danger"
      label={t('myShifts.withdraw.button')}
      loading={isLoading}
      onPress={() => void ask()}
    />
  );
}
