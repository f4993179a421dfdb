import type {
  NotificationSettings,
  NotificationSettingsChange,
} from '@mendshift/contract/notifications';
import { useAppDispatch } from '@/redux/hooks';
import { undoOnFailure } from '@/services/api';
import { attempt } from '@/services/feedback';
import { notificationsApi, useUpdateAlertSettingsMutation } from './api';

interface SettingsActions {
  /** For a switch or a chip, which moves at once and goes back on a failure. */
  onChange: (change: NotificationSettingsChange) => void;
  /** For a form, which waits for the outcome. */
  onSave: (change: NotificationSettingsChange) => Promise<void>;
}

export interface SettingsEditor extends SettingsActions {
  settings: NotificationSettings;
}

export function useChangeSettings(): SettingsActions {
  const dispatch = useAppDispatch();
  const [update] = useUpdateAlertSettingsMutation();

  function onChange(body: NotificationSettingsChange): void {
    const showAtOnce = notificationsApi.util.updateQueryData(
      'getAlertSettings',
      undefined,
      (settings) => ({
        ...settings,
        ...body,
        topics: settings.topics.map((choice) => ({
          ...choice,
          ...body.topics?.find(({ topic }) => topic === choice.topic),
        })),
      }),
    );
    void attempt(() => undoOnFailure(dispatch(showAtOnce), update({ body })));
  }

  async function onSave(body: NotificationSettingsChange): Promise<void> {
    await update({ body }).unwrap();
  }

  return { onChange, onSave };
}
