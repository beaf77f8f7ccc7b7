import { StyleSheet } from 'react-native';
import { colors, radii, tones } from '../../config/theme';

/** The outline that all input controls share. */
export const inputStyles = StyleSheet.create({
  box: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.red.fill },
});
