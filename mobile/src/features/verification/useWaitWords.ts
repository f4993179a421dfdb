import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';

/** How long ago something was submitted, in its largest unit: 3 days, 5 h, 12 min. */
export function useWaitWords(): (since: string) => string {
  const { t } = useTranslation();
  const now = dayjs(useNow());
  return (since) => {
    const hours = now.diff(since, 'hour');
    if (hours >= 24)
      return t('verification.queue.days', { count: Math.floor(hours / 24) });
    if (hours >= 1) return t('common.hours', { hours });
    return t('common.minutes', {
      minutes: Math.max(1, now.diff(since, 'minute')),
    });
  };
}
