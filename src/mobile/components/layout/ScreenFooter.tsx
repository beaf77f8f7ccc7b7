import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../config/theme';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Enlarged text or an open keyboard can make the content exceed this, and it then scrolls. */
const MAX_FOOTER_HEIGHT = '60%';

export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  // The keyboard covers the bottom inset.
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      scrollsToTop={false}
      style={styles.footer}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: MAX_FOOTER_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
