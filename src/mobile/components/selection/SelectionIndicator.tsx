import type { ReactNode } from 'react';
import { colors } from '../../config/theme';
import { Icon } from '../Icon';

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

export type SelectionRole = keyof typeof INDICATOR_ICONS;

/** The state of one row in a list from which several can be selected. */
export interface Selection {
  isSelected: boolean;
  onToggle: () => void;
}

/** The props that turn a `Touchable` into a checkbox. */
export function getSelectionProps(
  selection: Selection | undefined,
):
  | { role: 'checkbox'; 'aria-checked': boolean; onPress: () => void }
  | undefined {
  return (
    selection && {
      role: 'checkbox',
      'aria-checked': selection.isSelected,
      onPress: selection.onToggle,
    }
  );
}

export function SelectionIndicator({
  role,
  isSelected,
}: {
  role: SelectionRole;
  isSelected: boolean;
}): ReactNode {
  return (
    <Icon
      name={INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']}
      color={isSelected ? colors.primary : colors.iconSecondary}
    />
  );
}
