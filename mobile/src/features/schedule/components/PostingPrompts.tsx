import type { PostingDetail } from '@mendshift/contract/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useNow } from '@/hooks/useNow';
import { usePostingActions } from '../usePostingActions';

// The first reminder about an unfilled posting comes this long before its start.
const lastDayMs = 24 * 60 * 60 * 1000;

/** A way to fill a place that would otherwise stay empty. */
export function PostingPrompts({
  posting,
}: {
  posting: PostingDetail;
}): ReactNode {
  const { t } = useTranslation();
  const actions = usePostingActions(posting);
  const startsSoon = Date.parse(posting.shift.start) - useNow() <= lastDayMs;

  if (posting.can.repostRest) {
    return (
      <Banner
        tone="warning"
        title={t('schedule.posting.repostRest.title')}
        message={t('schedule.posting.repostRest.message')}
      >
        <Button
          size="small"
          icon="repeat"
          label={t('schedule.posting.repostRest.action')}
          loading={actions.isBusy}
          onPress={() => void actions.repostRest()}
        />
      </Banner>
    );
  }
  return (
    posting.can.makeUrgent &&
    startsSoon && (
      <Banner
        tone="warning"
        title={t('schedule.posting.makeUrgent.soon')}
        message={t('schedule.posting.makeUrgent.message')}
      >
        <Button
          size="small"
          icon="zap"
          label={t('schedule.posting.makeUrgent.action')}
          loading={actions.isBusy}
          onPress={() => void actions.makeUrgent()}
        />
      </Banner>
    )
  );
}
