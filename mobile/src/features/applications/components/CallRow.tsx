import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { dial } from '@/services/dial';

export function CallRow({ phone }: { phone: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon="phone"
      title={t('myShifts.booking.call')}
      subtitle={format.phone(phone)}
      onPress={() => dial(phone)}
    />
  );
}
