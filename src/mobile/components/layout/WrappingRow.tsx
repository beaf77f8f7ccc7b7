import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../config/theme';

export function WrappingRow({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
