import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { makeStyles, radius, space } from '@/theme';
import { TabButton, type TabItem } from './TabButton';

export function TabBar({ tabs }: { tabs: TabItem[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      aria-label={t('common.mainMenu')}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {tabs.map((tab) => (
        <TabButton key={tab.icon} tab={tab} style={styles.tab}>
          <View style={[styles.pill, tab.isChosen && styles.chosen]}>
            <Icon
              name={tab.icon}
              size={22}
              color={tab.isChosen ? 'onBarChosen' : 'onBar'}
            />
            <View style={styles.badge}>
              <Badge count={tab.badge} />
            </View>
          </View>
          <Text
            variant="caption"
            color="onBar"
            weight={tab.isChosen ? 'bold' : 'medium'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
          >
            {tab.label}
          </Text>
        </TabButton>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.bar },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radius.round,
    backgroundColor: colors.bar,
  },
  chosen: { backgroundColor: colors.barChosen },
  badge: { position: 'absolute', top: -space.xs, left: space.xxl },
}));
