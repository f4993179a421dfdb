import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useIsWide } from '@/theme';
import { ActionBar } from './ActionBar';
import { Column } from './Column';
import { Scroller } from './Scroller';
import { useScrollEndPadding } from './useBottomInset';
import { usePullToRefresh } from './usePullToRefresh';

export interface PaneProps {
  /** The sticky action bar. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** Scrolling content above an action bar. It fills a screen's body or the side panel. */
export function Pane({ footer, onRefresh, children }: PaneProps): ReactNode {
  const endPadding = useScrollEndPadding();
  const padding = {
    paddingTop: useIsWide() ? space.lg : space.md,
    paddingBottom: footer ? space.lg : endPadding,
  };
  return (
    <View style={styles.pane}>
      <Scroller tabIndex={0} refreshControl={usePullToRefresh(onRefresh)}>
        <Column style={[styles.content, padding]}>{children}</Column>
      </Scroller>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { gap: space.md },
});
