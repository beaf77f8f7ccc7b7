import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { ListCard } from './layout/ListCard';

const TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.md,
    backgroundColor: colors.skeleton,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '40%',
    height: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: colors.skeleton,
  },
});
