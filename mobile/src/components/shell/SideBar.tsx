import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { makeStyles, radius, space, touchTarget } from '@/theme';
import { TabButton, type TabItem } from './TabButton';
import { Wordmark } from './Wordmark';

export function SideBar({ tabs }: { tabs: TabItem[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <SafeAreaView role="navigation" edges={['top', 'left']} style={styles.bar}>
      <View style={styles.brand}>
        <Wordmark />
      </View>
      <Stack role="tablist" aria-label={t('common.mainMenu')} gap="xs">
        {tabs.map((tab) => {
          const ink = tab.isChosen ? 'onBarChosen' : 'onBar';
          return (
            <TabButton
              key={tab.icon}
              tab={tab}
              style={[styles.tab, tab.isChosen && styles.chosen]}
            >
              <Icon name={tab.icon} size={20} color={ink} />
              <Text variant="large" weight="medium" color={ink} grow>
                {tab.label}
              </Text>
              <Badge count={tab.badge} />
            </TabButton>
          );
        })}
      </Stack>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { width: 220, paddingHorizontal: space.md, backgroundColor: colors.bar },
  brand: { justifyContent: 'center', height: 76, paddingLeft: space.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touchTarget,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.bar,
  },
  chosen: { backgroundColor: colors.barChosen },
}));
