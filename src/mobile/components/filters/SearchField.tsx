import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../config/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({
  label,
  value,
  onChange,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.box}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    color: colors.text,
  },
});
