import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { Overlay } from './Overlay';
import { OverlayContent, type OverlayContentProps } from './OverlayContent';
import { Scrim } from './Scrim';

export interface DialogProps extends OverlayContentProps {
  visible: boolean;
}

export function Dialog({ visible, ...content }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay title={content.title} onClose={content.onClose}>
      <Scrim
        onPress={content.holdsInput ? Keyboard.dismiss : content.onClose}
      />
      <View style={[styles.middle, { marginTop: top, marginBottom: bottom }]}>
        <View style={styles.dialog}>
          <OverlayContent {...content} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 500,
    paddingTop: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
