import { reasonLength } from '@mendshift/contract/applications';
import type { PostingDetail } from '@mendshift/contract/schedule';
import { useTranslation } from 'react-i18next';
import { useConfirm, usePrompt } from '@/components/ui/questions';
import { useSteps } from '@/features/applicants/useSteps';
import {
  useCancelShiftMutation,
  useEditShiftMutation,
  useRepostRestMutation,
} from '@/features/applications/api';

type Action = 'makeUrgent' | 'askToMakeUrgent' | 'repostRest' | 'cancel';
type PostingActions = Record<Action, () => Promise<unknown>> & {
  isBusy: boolean;
};

export function usePostingActions({
  shift,
  hasStarted,
}: PostingDetail): PostingActions {
  const { t } = useTranslation(undefined, { keyPrefix: 'schedule.posting' });
  const confirm = useConfirm();
  const prompt = usePrompt();
  const { pending, take } = useSteps();
  const [edit] = useEditShiftMutation();
  const [cancel] = useCancelShiftMutation();
  const [repostRest] = useRepostRestMutation();
  const params = { id: shift.id };

  const makeUrgent = (): Promise<boolean> =>
    take(
      'makeUrgent',
      () => edit({ params, body: { urgent: true } }),
      t('makeUrgent.done'),
    );
  const whoIsTold =
    shift.filled > 0
      ? t('cancel.booked', { count: shift.filled })
      : t('cancel.message');

  return {
    isBusy: pending !== undefined,
    makeUrgent,
    askToMakeUrgent: async () =>
      (await confirm({
        title: t('makeUrgent.title'),
        message: t('makeUrgent.message'),
        confirmLabel: t('makeUrgent.action'),
      })) && makeUrgent(),
    repostRest: () =>
      take('repostRest', () => repostRest({ params }), t('repostRest.done')),
    cancel: () =>
      prompt({
        title: t('cancel.title'),
        message: hasStarted ? `${t('cancel.started')} ${whoIsTold}` : whoIsTold,
        label: t('cancel.reason'),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('cancel.keep'),
        danger: true,
        optional: true,
        maxLength: reasonLength,
        onSubmit: (reason) =>
          take(
            'cancel',
            () => cancel({ params, body: { reason } }),
            t('cancel.done'),
          ),
      }),
  };
}
