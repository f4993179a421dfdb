import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Drops a measurement that arrives after its row has moved or gone. FlashList
 * throws on one once the list has shrunk: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactNode {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);

  return (
    <View
      {...view}
      onLayout={(event) => {
        if (latest.current === onLayout) onLayout?.(event);
      }}
    />
  );
}
