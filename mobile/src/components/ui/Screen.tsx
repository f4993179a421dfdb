import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { makeStyles } from '@/theme';
import { ActionBar } from './ActionBar';
import { ColumnWidthContext, type ColumnWidth } from './Column';
import { Pane, type PaneProps } from './Pane';
import { TopBar, type TopBarProps } from './TopBar';
import { HasFab } from './useBottomInset';

interface ScreenProps extends TopBarProps, PaneProps {
  /** False when the child scrolls by itself, as a `PagedList` or a `Pane` does. */
  scroll?: boolean;
  width?: ColumnWidth;
  /** A white page, for a form that has no cards. */
  plain?: boolean;
  fab?: ReactNode;
}

export function Screen({
  scroll = true,
  width = 'page',
  plain,
  fab,
  footer,
  onRefresh,
  children,
  ...bar
}: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <ColumnWidthContext value={width}>
      <HasFab value={Boolean(fab)}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.screen, plain && styles.plain]}
        >
          <TopBar {...bar} />
          {scroll ? (
            <Pane footer={footer} onRefresh={onRefresh}>
              {children}
            </Pane>
          ) : (
            <>
              <View style={styles.body}>{children}</View>
              {footer ? <ActionBar>{footer}</ActionBar> : null}
            </>
          )}
          {fab}
        </KeyboardAvoidingView>
      </HasFab>
    </ColumnWidthContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  plain: { backgroundColor: colors.card },
  body: { flex: 1 },
}));
