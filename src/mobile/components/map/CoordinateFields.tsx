import { positionSchema, type Position } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { TextField } from '../forms/TextField';

const AXES = ['lat', 'lng'] as const;
type Axis = (typeof AXES)[number];

/** Accepts a decimal comma, which some keypads offer in place of a point. */
function parseCoordinate(axis: Axis, text: string): number | null {
  const value = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
  return positionSchema.shape[axis].safeParse(value).data ?? null;
}

interface CoordinateFieldsProps {
  initialPosition: Position | null;
  /** Receives null while either field is empty or invalid. */
  onChange: (position: Position | null) => void;
}

export function CoordinateFields({
  initialPosition,
  onChange,
}: CoordinateFieldsProps): ReactNode {
  const { t } = useTranslation();
  const [texts, setTexts] = useState({
    lat: initialPosition?.lat.toFixed(5) ?? '',
    lng: initialPosition?.lng.toFixed(5) ?? '',
  });

  function updateText(axis: Axis, text: string): void {
    const nextTexts = { ...texts, [axis]: text };
    const lat = parseCoordinate('lat', nextTexts.lat);
    const lng = parseCoordinate('lng', nextTexts.lng);
    setTexts(nextTexts);
    onChange(lat === null || lng === null ? null : { lat, lng });
  }

  function getError(axis: Axis): string | undefined {
    const isIncomplete = ['', '-'].includes(texts[axis].trim());
    return isIncomplete || parseCoordinate(axis, texts[axis]) !== null
      ? undefined
      : t(`position.${axis}.invalid`);
  }

  return (
    <View style={styles.row}>
      {AXES.map(axis => (
        <View key={axis} style={styles.cell}>
          <TextField
            label={t(`position.${axis}.label`)}
            value={texts[axis]}
            onChangeText={text => updateText(axis, text)}
            error={getError(axis)}
            autoCorrect={false}
            // The numeric keypad of iOS has no minus sign.
            keyboardType={
              Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
            }
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
