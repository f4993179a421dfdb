import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips, type Option } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { SettingsEditor } from '../useChangeSettings';
import { LeadTimeSheet } from './LeadTimeSheet';

const presetMinutes = [30, 60, 4 * 60, 12 * 60, 48 * 60];

type Choice = number | 'none' | 'other';

export function LeadTimeCard({
  settings,
  onChange,
  onSave,
}: SettingsEditor): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const lead = settings.reminderLeadMinutes;

  const offered =
    lead === null || presetMinutes.includes(lead)
      ? presetMinutes
      : [...presetMinutes, lead];
  const options: Option<Choice>[] = [
    { value: 'none', label: t('notifications.lead.none') },
    ...offered.map((minutes) => ({
      value: minutes,
      label: format.duration(minutes),
    })),
    { value: 'other', label: t('notifications.lead.other') },
  ];

  function choose(choice: Choice): void {
    if (choice === 'other') setChoosing(true);
    else onChange({ reminderLeadMinutes: choice === 'none' ? null : choice });
  }

  async function saveOther(reminderLeadMinutes: number): Promise<void> {
    await onSave({ reminderLeadMinutes });
    setChoosing(false);
  }

  return (
    <Card title={t('notifications.lead.title')}>
      <Text color="quiet">{t('notifications.lead.standard')}</Text>
      <Chips
        label={t('notifications.lead.label')}
        options={options}
        value={lead ?? 'none'}
        onChange={choose}
      />
      {isChoosing && (
        <LeadTimeSheet
          initialMinutes={lead ?? 90}
          onSubmit={saveOther}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}
