import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureRoot } from './GestureRoot';
import { IsOnTint } from './tint';
import { TopLayerOutlet } from './TopLayer';

interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The window under a sheet or dialog. It holds the focus, stays above the keyboard, and closes on Escape and Android's Back. */
export function Overlay({ title, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureRoot>
        <IsOnTint value={false}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            {/* Takes the first focus. A browser would scroll to a button that is still sliding in. */}
            <View tabIndex={-1} style={[styles.fill, styles.unmarked]}>
              {children}
            </View>
          </KeyboardAvoidingView>
          <TopLayerOutlet />
        </IsOnTint>
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unmarked: { outlineStyle: 'solid', outlineWidth: 0 },
});
