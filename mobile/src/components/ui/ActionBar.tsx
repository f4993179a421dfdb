import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, space } from '@/theme';
import { Column } from './Column';
import { useBottomInset } from './useBottomInset';

/** Holds a screen's main action at its foot. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <Column style={styles.content}>{children}</Column>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  content: { gap: space.sm, paddingVertical: space.md },
}));
