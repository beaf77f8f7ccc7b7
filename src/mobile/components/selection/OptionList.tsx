import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../config/icons';
import { sizes, spacing, type Tone } from '../../config/theme';
import { AppText } from '../AppText';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { SelectionIndicator, type SelectionRole } from './SelectionIndicator';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
}

interface OptionListProps<Value> {
  role: SelectionRole;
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
            {icon && (
              <IconTile icon={icon} tone={tone} size={sizes.smallIconTile} />
            )}
            <View style={styles.text}>
              <AppText variant="row">{label}</AppText>
              {description !== undefined && (
                <AppText variant="caption">{description}</AppText>
              )}
            </View>
            <SelectionIndicator role={role} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  text: { flex: 1, paddingVertical: spacing.xxs },
});
