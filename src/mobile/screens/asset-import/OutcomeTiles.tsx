import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, shadows, spacing, tones } from '../../config/theme';
import { formatCount } from '../../locales/formatters';

const TILES = [
  { outcome: 'created', icon: 'plus-circle', tone: 'blue' },
  { outcome: 'updated', icon: 'pencil-circle', tone: 'violet' },
  { outcome: 'unchanged', icon: 'check-circle', tone: 'grey' },
  { outcome: 'skipped', icon: 'alert-circle', tone: 'yellow' },
] as const;

export type Outcome = (typeof TILES)[number]['outcome'];

interface OutcomeTilesProps {
  counts: Record<Outcome, number>;
  selectedOutcome: Outcome;
  onSelect: (outcome: Outcome) => void;
}

export function OutcomeTiles({
  counts,
  selectedOutcome,
  onSelect,
}: OutcomeTilesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('assetImport.outcomes.label')}
      style={styles.grid}
    >
      {TILES.map(({ outcome, icon, tone }) => {
        const isSelected = outcome === selectedOutcome;
        const count = formatCount(counts[outcome]);
        const label = t(`assetImport.outcomes.${outcome}`);
        const color = tones[counts[outcome] > 0 ? tone : 'grey'].onTint;
        return (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${count}`}
            onPress={() => onSelect(outcome)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <AppText
              variant="figure"
              color={color}
              adjustsFontSizeToFit
              numberOfLines={1}
            >
              {count}
            </AppText>
            <View style={styles.labelRow}>
              <Icon name={icon} color={color} size="sm" />
              <AppText variant="chip" style={styles.label}>
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
