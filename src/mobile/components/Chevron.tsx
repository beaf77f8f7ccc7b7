import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../config/theme';
import { Icon } from './Icon';

/** Marks a row that opens a screen or a sheet. */
export function Chevron(): ReactNode {
  return (
    <View style={styles.chevron}>
      <Icon name="chevron-right" color={colors.iconSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the blank space on each side of the glyph.
  chevron: { marginHorizontal: -(spacing.xs + spacing.xxs) },
});
