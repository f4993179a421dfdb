import { reasonLength } from '@mendshift/contract/applications';
import { useTranslation } from 'react-i18next';
import { usePrompt } from '@/components/ui/questions';
import { attempt, showSuccess } from '@/services/feedback';
import { useCallOutDayMutation, useCallOutMutation } from './api';

/** Asks first, then gives up one booked day or all that are left of an application. */
export function useCallOut(
  scope: 'day' | 'rest',
  id: string,
  when: string,
): () => void {
  const { t } = useTranslation();
  const prompt = usePrompt();
  const [callOutDay] = useCallOutDayMutation();
  const [callOutRest] = useCallOutMutation();
  const callOut = scope === 'day' ? callOutDay : callOutRest;

  return () =>
    void prompt({
      title: t(`reminders.callOut.${scope}`),
      message: `${when}\n${t('reminders.callOut.message')}`,
      label: t('reminders.callOut.note'),
      optional: true,
      maxLength: reasonLength,
      confirmLabel: t(
        scope === 'day'
          ? 'reminders.callOut.confirmDay'
          : 'reminders.callOut.confirmRest',
      ),
      cancelLabel: t('reminders.callOut.keep'),
      danger: true,
      onSubmit: (reason) =>
        attempt(async () => {
          await callOut({ params: { id }, body: { reason } }).unwrap();
          showSuccess(t('reminders.told'));
        }),
    });
}
