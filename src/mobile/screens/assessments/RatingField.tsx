import { RATINGS, type Rating } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/forms/FormField';
import { inputStyles } from '../../components/forms/input-styles';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RATING_ICONS } from '../../config/icons';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  RATING_TONES,
  spacing,
  tones,
} from '../../config/theme';

interface RatingFieldProps {
  value: Rating | null;
  error: string | undefined;
  onChange: (rating: Rating) => void;
}

export function RatingField({
  value,
  error,
  onChange,
}: RatingFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = t('assessment.ratingLabel');
  return (
    <FormField label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {RATINGS.map(rating => {
          const { fill, solid, onSolid, onTint } = tones[RATING_TONES[rating]];
          const isSelected = rating === value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(rating)}
              style={[
                inputStyles.box,
                styles.option,
                isSelected && { backgroundColor: solid, borderColor: onTint },
              ]}
            >
              <Icon
                name={RATING_ICONS[rating]}
                color={isSelected ? onSolid : fill}
                size="lg"
              />
              <AppText
                variant="link"
                color={isSelected ? onSolid : colors.text}
                isCentred
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {t(`ratings.${rating}.label`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md + spacing.xxs,
  },
});
