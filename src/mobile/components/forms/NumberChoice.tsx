import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  sizes,
  spacing,
} from '../../config/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { inputStyles } from './input-styles';

interface NumberChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  /** The option's accessibility label. */
  describeOption: (option: Value) => string;
  /** A word to show under the number. */
  getCaption?: (option: Value) => string;
  onChange: (value: Value) => void;
}

export function NumberChoice<Value extends number>({
  label,
  options,
  value,
  describeOption,
  getCaption,
  onChange,
}: NumberChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const color = option === value ? colors.textOnDark : colors.text;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={describeOption(option)}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[
              inputStyles.box,
              styles.option,
              getCaption && styles.captioned,
              option === value && styles.selected,
            ]}
          >
            <AppText
              variant="row"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option}
            </AppText>
            {getCaption && (
              <AppText
                variant="axis"
                color={color}
                isCentred
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {getCaption(option)}
              </AppText>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  captioned: {
    justifyContent: 'flex-start',
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.xs,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
});
