import { notificationSettings } from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TimeField } from '@/components/ui/TimeField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { SettingsEditor } from '../useChangeSettings';

const evening = '18:00';
const schema = notificationSettings.pick({ digestAt: true });

export function DigestCard({
  settings: { digestAt },
  onChange,
  onSave,
}: SettingsEditor): ReactNode {
  const { t } = useTranslation();

  return (
    <Card gap="md">
      <SwitchRow
        icon="layers"
        label={t('notifications.digest.title')}
        hint={t('notifications.digest.hint')}
        value={digestAt !== null}
        onChange={(isOn) => onChange({ digestAt: isOn ? evening : null })}
      />
      {digestAt !== null && (
        <TimeForm key={digestAt} digestAt={digestAt} onSubmit={onSave} />
      )}
    </Card>
  );
}

interface TimeFormProps {
  digestAt: string;
  onSubmit: SettingsEditor['onSave'];
}

function TimeForm({ digestAt, onSubmit }: TimeFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ schema, defaultValues: { digestAt }, onSubmit });
  useDiscardGuard(form.isUnsaved);

  return (
    <>
      <TimeField
        {...form.field('digestAt')}
        label={t('notifications.digest.at')}
      />
      {form.formState.isDirty && (
        <Button
          size="small"
          label={t('notifications.digest.save')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      )}
    </>
  );
}
