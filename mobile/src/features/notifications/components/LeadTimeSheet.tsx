import {
  ownLeadMinutes,
  standardLeadMinutes,
} from '@mendshift/contract/notifications';
import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { attempt } from '@/services/feedback';

interface LeadTimeSheetProps {
  initialMinutes: number;
  onSubmit: (minutes: number) => Promise<void>;
  onClose: () => void;
}

export function LeadTimeSheet({
  initialMinutes,
  onSubmit,
  onClose,
}: LeadTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [hours, setHours] = useState(Math.floor(initialMinutes / 60));
  const [minutes, setMinutes] = useState(initialMinutes % 60);
  const [isSaving, startSaving] = useTransition();

  const total = hours * 60 + minutes;
  const isStandard = standardLeadMinutes.includes(total);
  const isValid =
    !isStandard && total >= ownLeadMinutes.min && total <= ownLeadMinutes.max;
  const save = (): void =>
    startSaving(async () => void (await attempt(() => onSubmit(total))));

  return (
    <Sheet
      visible
      title={t('notifications.lead.otherTitle')}
      onClose={onClose}
      footer={
        <Button
          grow
          label={t('common.save')}
          disabled={!isValid}
          loading={isSaving}
          onPress={save}
        />
      }
    >
      <Row equal>
        <Stepper
          label={t('notifications.lead.hours')}
          value={hours}
          onChange={setHours}
          min={0}
          max={ownLeadMinutes.max / 60}
        />
        <Stepper
          label={t('notifications.lead.minutes')}
          value={minutes}
          onChange={setMinutes}
          min={0}
          max={55}
          step={5}
        />
      </Row>
      <Text aria-live="polite" color={isValid ? 'quiet' : 'danger'}>
        {isStandard
          ? t('problems.lead_is_standard')
          : t('notifications.lead.range')}
      </Text>
    </Sheet>
  );
}
