import type { Notification } from '@mendshift/contract/notifications';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';

type Words = (alert: Notification) => string;

export function useAlertTimes(): { dayOf: Words; ageOf: Words } {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = format.dateOf(now);

  return {
    dayOf: ({ createdAt }) =>
      format.relativeDay(format.dateOf(createdAt), today),
    ageOf: ({ createdAt }) => {
      if (format.dateOf(createdAt) !== today) return format.timeOf(createdAt);
      const minutes = Math.floor((now - Date.parse(createdAt)) / 60_000);
      if (minutes < 1) return t('common.now');
      return format.duration(minutes < 60 ? minutes : minutes - (minutes % 60));
    },
  };
}
