import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useIsWide } from '@/theme';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface SplitProps {
  /** The chosen row's pane. */
  detail: ReactNode;
  /** What the panel says while no row is chosen. Without it, the panel is left out until one is. */
  placeholder?: string;
  /** Stands above the placeholder. */
  icon?: IconName;
  /** Which side gets the greater share. */
  favor?: 'list' | 'detail';
  /** The list's `Screen`. */
  children: ReactNode;
}

/** A list with its detail beside it in a wide window, and the list alone on a phone. */
export function Split({
  detail,
  placeholder,
  icon = 'calendar',
  favor = 'list',
  children,
}: SplitProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const hasDetail = Boolean(detail);
  const hasPanel = useIsWide() && (hasDetail || placeholder !== undefined);

  return (
    <View style={styles.split}>
      <View style={styles.main}>{children}</View>
      {hasPanel && (
        <View
          role="region"
          aria-label={t('kit.details')}
          style={[styles.panel, styles[favor], { paddingTop: top }]}
        >
          {hasDetail ? (
            detail
          ) : (
            <View style={styles.middle}>
              <EmptyState icon={icon} message={placeholder} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  split: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  panel: {
    backgroundColor: colors.page,
    borderLeftWidth: 1,
    borderLeftColor: colors.rule,
  },
  list: { width: '41%', minWidth: 380, maxWidth: 600 },
  detail: { width: '58%' },
  middle: { flex: 1, justifyContent: 'center' },
}));
