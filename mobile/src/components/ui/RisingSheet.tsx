import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, space } from '@/theme';
import { Overlay } from './Overlay';
import { OverlayContent, type OverlayContentProps } from './OverlayContent';
import { Scrim } from './Scrim';

const handleHeight = 20;

export function RisingSheet(content: OverlayContentProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState(useWindowDimensions().height);

  function onSwipedAway(): void {
    // The owner may keep the sheet open, as when it asks before losing typed text.
    sheet.current?.expand();
    content.onClose();
  }

  return (
    <Overlay title={content.title} onClose={content.onClose}>
      <Scrim
        onPress={content.holdsInput ? Keyboard.dismiss : content.onClose}
      />
      <GestureHandlerRootView
        style={styles.room}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose={!content.holdsInput}
          enableContentPanningGesture={false}
          enableOverDrag={false}
          handleComponent={Handle}
          backgroundComponent={null}
          onClose={onSwipedAway}
        >
          <BottomSheetView>
            <View
              style={[
                styles.body,
                {
                  maxHeight: room - top - handleHeight - space.xl,
                  paddingBottom: bottom,
                },
              ]}
            >
              <OverlayContent {...content} />
            </View>
          </BottomSheetView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

function Handle(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  room: { flex: 1, pointerEvents: 'box-none' },
  body: { backgroundColor: colors.card },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: handleHeight,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  grip: {
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.fieldBorder,
  },
}));
