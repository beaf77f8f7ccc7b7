import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type TextVariant } from '../../config/theme';
import { AppText } from '../AppText';

/** A heading, with `children` at the end of its line. */
export function TitleRow({
  title,
  variant,
  children,
}: PropsWithChildren<{ title: string; variant: TextVariant }>): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant={variant} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
