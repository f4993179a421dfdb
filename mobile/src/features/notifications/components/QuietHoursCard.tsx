import {
  notificationSettings,
  type NotificationSettings,
} from '@mendshift/contract/notifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TimeField } from '@/components/ui/TimeField';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { SettingsEditor } from '../useChangeSettings';

type Hours = NonNullable<NotificationSettings['quietHours']>;

const night: Hours = { from: '22:00', to: '07:00' };
const schema = notificationSettings.shape.quietHours.unwrap();

export function QuietHoursCard({
  settings,
  onChange,
  onSave,
}: SettingsEditor): ReactNode {
  const { t } = useTranslation();
  const { quietHours, wakeForUrgent, topics } = settings;
  const getsUrgentShifts = topics.some(
    ({ topic }) => topic === 'urgent_shifts',
  );

  return (
    <Card gap="md">
      <SwitchRow
        icon="moon"
        label={t('notifications.quiet.title')}
        hint={t('notifications.quiet.hint')}
        value={quietHours !== null}
        onChange={(isOn) => onChange({ quietHours: isOn ? night : null })}
      />
      {quietHours && (
        <HoursForm
          key={quietHours.from + quietHours.to}
          hours={quietHours}
          onSubmit={(hours) => onSave({ quietHours: hours })}
        />
      )}
      {quietHours && getsUrgentShifts && (
        <SwitchRow
          icon="zap"
          label={t('notifications.quiet.wake')}
          value={wakeForUrgent}
          onChange={(wakes) => onChange({ wakeForUrgent: wakes })}
        />
      )}
      <Text variant="caption" color="quiet">
        {t('notifications.quiet.exceptions')}
      </Text>
    </Card>
  );
}

interface HoursFormProps {
  hours: Hours;
  onSubmit: (hours: Hours) => Promise<void>;
}

function HoursForm({ hours, onSubmit }: HoursFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ schema, defaultValues: hours, onSubmit });
  useDiscardGuard(form.isUnsaved);

  return (
    <>
      <Row equal>
        <TimeField
          {...form.field('from')}
          icon={null}
          label={t('notifications.quiet.from')}
        />
        <TimeField
          {...form.field('to')}
          icon={null}
          label={t('notifications.quiet.to')}
        />
      </Row>
      {form.formState.isDirty && (
        <Button
          size="small"
          label={t('notifications.quiet.save')}
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      )}
    </>
  );
}
