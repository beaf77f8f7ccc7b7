import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../config/theme';
import { useIsNarrowScreen } from './layout/useIsNarrowScreen';

/** Buttons side by side. They stack when their labels do not fit, except on a narrow screen, where the labels wrap. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  // Enlarged text would break within a word at half the width.
  const hasEqualWidths = useIsNarrowScreen() && fontScale <= 1;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        button =>
          button && (
            <View style={[styles.cell, hasEqualWidths && styles.equalCell]}>
              {button}
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  equalCell: { flexBasis: 0 },
});
