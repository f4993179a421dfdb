import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';

/** Scrolls one of the views inside into sight. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

/** Scrolling content in which a form can bring a faulty field into sight. */
export function Scroller({ children, ...rest }: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const reveal = useCallback((view: View) => {
    if (content.current)
      view.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - space.xl) }),
      );
  }, []);

  return (
    <ScrollView {...rest} ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
