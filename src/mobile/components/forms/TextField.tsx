import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  tones,
  typography,
} from '../../config/theme';
import { IconButton } from '../IconButton';
import { FormField, type FormFieldProps } from './FormField';
import { inputStyles } from './input-styles';

const MULTILINE_MIN_HEIGHT = 88;

export interface TextFieldProps
  extends FormFieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  ref?: Ref<TextInput>;
  /** Hides the text, with a button that reveals it. */
  isPassword?: boolean;
  /** A button inside the box, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField label={label} hint={hint} error={error}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={!isPassword}
          secureTextEntry={isPassword && !isRevealed}
          // On iOS, the form follows the caret only if a multiline input does not scroll itself.
          scrollEnabled={!inputProps.multiline}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={tones.grey.fill}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xxs,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 2,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
