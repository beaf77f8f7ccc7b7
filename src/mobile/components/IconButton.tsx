import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../config/icons';
import { colors, radii, shadows, sizes, spacing, tones } from '../config/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  header: colors.textOnDark,
  floating: colors.primary,
  plain: colors.textSecondary,
  tinted: colors.primaryDark,
  disabled: colors.iconSecondary,
};

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: 'header' | 'floating' | 'plain' | 'tinted';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'header',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const appearance = isDisabled ? 'disabled' : variant;

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={spacing.xxs}
      onPress={onPress}
      style={[styles.button, styles[appearance]]}
    >
      <Icon name={icon} color={ICON_COLORS[appearance]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  header: { backgroundColor: colors.headerControl },
  floating: { backgroundColor: colors.card, boxShadow: shadows.floating },
  plain: { backgroundColor: 'transparent' },
  tinted: { backgroundColor: colors.primaryTint },
  disabled: { backgroundColor: tones.grey.tint },
});
