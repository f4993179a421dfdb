import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/useFormat';

interface LateSheetProps {
  visible: boolean;
  initialMinutes: number | null;
  isSending: boolean;
  onSend: (minutes: number) => void;
  onClose: () => void;
}

const choices = [5, 10, 15, 20, 30, 45, 60, 90];

export function LateSheet({
  initialMinutes,
  isSending,
  onSend,
  ...sheet
}: LateSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [minutes, setMinutes] = useState(initialMinutes ?? 15);
  return (
    <Sheet
      {...sheet}
      title={t('reminders.late')}
      footer={
        <Button
          label={t('reminders.tell')}
          loading={isSending}
          onPress={() => onSend(minutes)}
        />
      }
    >
      <Chips
        label={t('reminders.howLate')}
        options={choices.map((value) => ({
          value,
          label: format.duration(value),
        }))}
        value={minutes}
        onChange={setMinutes}
      />
    </Sheet>
  );
}
