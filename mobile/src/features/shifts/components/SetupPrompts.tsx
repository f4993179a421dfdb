import type { FeedSummary } from '@mendshift/contract/shifts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

interface SetupPromptsProps {
  summary: FeedSummary;
  onAddHome: () => void;
  onSetWeek: () => void;
}

/** Asks for whatever matching still lacks. */
export function SetupPrompts({
  summary,
  onAddHome,
  onSetWeek,
}: SetupPromptsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!summary.hasHome && (
        <Banner
          icon="home"
          title={t('feed.notices.noHome')}
          message={t('feed.notices.noHomeHint')}
          action={{ label: t('feed.notices.addHome'), onPress: onAddHome }}
        />
      )}
      {!summary.hasWindows && (
        <Banner
          icon="calendar"
          title={t('feed.notices.noWindows')}
          message={t('feed.notices.noWindowsHint')}
          action={{ label: t('feed.notices.setWeek'), onPress: onSetWeek }}
        />
      )}
    </>
  );
}
