import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../config/icons';
import { colors, sizes, spacing, type Tone } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';

const INDICATOR_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
} as const;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionListProps<Value> {
  role: keyof typeof INDICATOR_ICONS;
  options: Option<Value>[];
  selectedValues: Value[];
  onPress: (value: Value) => void;
}

export function OptionList<Value>({
  role,
  options,
  selectedValues,
  onPress,
}: OptionListProps<Value>): ReactNode {
  return (
    <View>
      {options.map(({ value, label, description, icon, tone }) => {
        const isSelected = selectedValues.includes(value);
        return (
          <Touchable
            key={String(value)}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(value)}
            style={styles.row}
          >
            {icon && <IconTile icon={icon} tone={tone} />}
            <View style={styles.text}>
              <AppText variant="row">{label}</AppText>
              {description !== undefined && (
                <AppText variant="caption">{description}</AppText>
              )}
            </View>
            <Icon
              name={
                INDICATOR_ICONS[role][isSelected ? 'selected' : 'unselected']
              }
              color={isSelected ? colors.primary : colors.iconSecondary}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  text: { flex: 1 },
});
