import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Chips';
import { Sheet } from '@/components/ui/Sheet';
import { weekOrder } from '@/features/matching/helpers/weekdays';
import { useFormat } from '@/hooks/useFormat';

interface CopyHoursSheetProps {
  fromDay: number;
  onCopy: (days: number[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({
  fromDay,
  onCopy,
  onClose,
}: CopyHoursSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [days, setDays] = useState<number[]>([]);
  return (
    <Sheet
      visible
      title={t('preferences.week.copyTitle', {
        day: format.longWeekday(fromDay),
      })}
      onClose={onClose}
      footer={
        <Button
          label={t('preferences.week.copyConfirm')}
          disabled={days.length === 0}
          onPress={() => {
            onCopy(days);
            onClose();
          }}
        />
      }
    >
      <Chips
        multiple
        label={t('preferences.week.copyDays')}
        hint={t('preferences.week.copyHint')}
        options={weekOrder
          .filter((day) => day !== fromDay)
          .map((day) => ({ value: day, label: format.longWeekday(day) }))}
        value={days}
        onChange={setDays}
      />
    </Sheet>
  );
}
