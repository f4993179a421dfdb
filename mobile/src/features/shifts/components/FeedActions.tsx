import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Segments } from '@/components/ui/Segments';
import { useIsWide } from '@/theme';

const views = ['list', 'map'] as const;
type FeedView = (typeof views)[number];

interface FeedActionsProps {
  view: FeedView;
  onViewChange: (view: FeedView) => void;
  /** Always in sight in a wide window. A phone opens it below the bar. */
  searchField: ReactNode;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function FeedActions({
  view,
  onViewChange,
  searchField,
  isSearching,
  onToggleSearch,
}: FeedActionsProps): ReactNode {
  const { t } = useTranslation();
  const otherView = view === 'list' ? 'map' : 'list';

  if (useIsWide())
    return (
      <>
        <View style={styles.search}>{searchField}</View>
        <Segments
          inline
          label={t('feed.view')}
          options={views.map((value) => ({ value, label: t(`feed.${value}`) }))}
          value={view}
          onChange={onViewChange}
        />
      </>
    );
  return (
    <>
      <IconButton
        icon={isSearching ? 'x' : 'search'}
        label={t(isSearching ? 'feed.closeSearch' : 'feed.search')}
        onPress={onToggleSearch}
      />
      <IconButton
        icon={otherView}
        label={t(`feed.${otherView}`)}
        onPress={() => onViewChange(otherView)}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { width: 230, flexShrink: 1 } });
