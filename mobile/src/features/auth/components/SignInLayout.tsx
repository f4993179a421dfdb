import { useRef, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, space, useIsWide } from '@/theme';
import { Welcome } from './Welcome';

interface SignInLayoutProps {
  footer: ReactNode;
  children: ReactNode;
}

export function SignInLayout({
  footer,
  children,
}: SignInLayoutProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);

  function keepFormInSight(): void {
    if (Keyboard.isVisible()) scroller.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !isWide && { paddingTop: top }]}
    >
      <ScrollView
        ref={scroller}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={keepFormInSight}
        contentContainerStyle={[styles.content, isWide && styles.sideBySide]}
      >
        <View style={[styles.welcome, isWide && styles.half]}>
          <View style={styles.column}>
            <Welcome />
          </View>
        </View>
        <View
          style={[
            styles.panel,
            isWide && styles.half,
            { paddingBottom: space.xl + bottom },
          ]}
        >
          <View style={[styles.column, styles.form, isWide && styles.centered]}>
            {children}
          </View>
          {footer}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.bar },
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { width: '50%', justifyContent: 'center' },
  welcome: {
    alignItems: 'center',
    paddingHorizontal: space.xl,
    paddingTop: 48,
    paddingBottom: space.xxl,
  },
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xl,
    padding: space.xl,
    backgroundColor: colors.card,
  },
  column: { width: '100%', maxWidth: 500 },
  form: { flexGrow: 1 },
  centered: { maxWidth: 380, justifyContent: 'center' },
}));
