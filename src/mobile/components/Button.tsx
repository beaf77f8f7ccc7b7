import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../config/icons';
import { colors, radii, sizes, spacing, tones } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
    color: colors.textOnDark,
  },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.primaryBorder,
    color: colors.primaryDark,
  },
  danger: {
    backgroundColor: tones.red.solid,
    borderColor: tones.red.solid,
    color: tones.red.onSolid,
  },
  disabled: {
    backgroundColor: colors.skeleton,
    borderColor: colors.skeleton,
    color: tones.grey.onTint,
  },
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores further taps. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const { color, ...surfaceColors } =
    VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, surfaceColors, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="row" color={color} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
