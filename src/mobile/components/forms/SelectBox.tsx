import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../config/icons';
import { colors, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import type { Action } from '../Button';
import { Chevron } from '../Chevron';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { inputStyles } from './input-styles';

interface SelectBoxProps extends Action {
  icon?: IconName;
  value: string;
  description?: string;
  isInvalid?: boolean;
}

/** Shows a field's value, and opens the sheet or screen that changes it. */
export function SelectBox({
  label,
  icon,
  value,
  description,
  isInvalid = false,
  onPress,
}: SelectBoxProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      accessibilityHint={description}
      onPress={onPress}
      style={[inputStyles.box, styles.box, isInvalid && inputStyles.invalid]}
    >
      {icon && <Icon name={icon} color={colors.primaryDark} />}
      <View style={styles.text}>
        <AppText variant="input">{value}</AppText>
        {description !== undefined && (
          <AppText variant="caption">{description}</AppText>
        )}
      </View>
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
});
