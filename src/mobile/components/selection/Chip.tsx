import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../config/icons';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';
import { Touchable } from '../Touchable';

const MAX_CHIP_WIDTH = 280;

interface ChipProps extends Action {
  /** A `button` chip opens a sheet of options. */
  role: 'button' | 'checkbox' | 'radio';
  isSelected: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role,
  isSelected,
  icon,
}: ChipProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const color = isSelected ? colors.textOnDark : colors.text;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={(sizes.touchTarget - sizes.chip) / 2}
      onPress={onPress}
      style={[
        styles.chip,
        isNarrowScreen && styles.narrow,
        isSelected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} color={color} size="sm" />}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={role === 'button' ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {role === 'button' && (
        <Icon name="chevron-down" color={color} size="xs" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    maxWidth: MAX_CHIP_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrow: { paddingHorizontal: spacing.sm + spacing.xxs },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
});
