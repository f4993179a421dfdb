import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Dims the app behind an overlay. It takes no focus: keyboards and screen readers have the Close button. */
export function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // Otherwise a browser follows the touch with a click on whatever the overlay covered.
        event.preventDefault();
        onPress();
      }}
      style={useStyles().scrim}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
