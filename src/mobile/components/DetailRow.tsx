import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { AppText } from './AppText';

export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode {
  return (
    <View accessible style={styles.row}>
      <AppText color={colors.textSecondary}>{label}</AppText>
      <AppText selectable variant="label" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flex: 1, textAlign: 'right' },
});
