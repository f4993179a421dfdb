import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useFormat } from '@/hooks/useFormat';
import type { Feed } from '../useFeed';
import { OriginNote } from './OriginNote';

/** What she should know to read the results: how old they are, and where they are measured from. */
export function FeedNotices({ feed }: { feed: Feed }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { staleness, movedOrigin } = feed;
  const { status } = feed.nearMe;
  return (
    <>
      {staleness && (
        <Banner
          tone="warning"
          icon={staleness.isOffline ? 'wifi-off' : undefined}
          title={t(
            staleness.isOffline
              ? 'common.offline'
              : 'feed.notices.notRefreshed',
          )}
          message={t('feed.notices.stale', {
            time: format.stamp(staleness.loadedAt),
          })}
          action={{ label: t('common.retry'), onPress: feed.refresh }}
        />
      )}
      {(status === 'denied' || status === 'unavailable') && (
        <Banner
          tone="warning"
          icon="navigation"
          title={
            feed.summary?.origin?.kind === 'home'
              ? t('feed.notices.fromHome')
              : undefined
          }
          message={t(`feed.notices.${status}`)}
        />
      )}
      {movedOrigin && !staleness && <OriginNote origin={movedOrigin} />}
    </>
  );
}
