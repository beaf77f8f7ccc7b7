import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors } from '../../config/theme';

export function Screen({ children }: PropsWithChildren): ReactNode {
  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need the padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
