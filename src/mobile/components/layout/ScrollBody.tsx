import type { ComponentProps, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';

export type ScrollBodyProps = ComponentProps<typeof ScrollView> & {
  ref?: Ref<ScrollView>;
};

export function ScrollBody({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
