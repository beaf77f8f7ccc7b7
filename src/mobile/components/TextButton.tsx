import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, spacing, typography } from '../config/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

const TOUCH_PADDING = (sizes.touchTarget - typography.link.lineHeight) / 2;

/** Has a full-size touch target, but takes up only one line in the layout. */
export function TextButton({
  label,
  onPress,
  color = colors.primary,
}: Action & { color?: string }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="link" color={color} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
});
