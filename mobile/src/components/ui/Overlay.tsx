import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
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
      <GestureHandlerRootView style={styles.fill}>
        <IsOnTint value={false}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.fill}>{children}</View>
          </KeyboardAvoidingView>
          <TopLayerOutlet />
        </IsOnTint>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
