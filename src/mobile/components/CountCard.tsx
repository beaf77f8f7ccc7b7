import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../config/theme';
import { formatCount } from '../locales/formatters';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Card } from './layout/Card';
import { Touchable } from './Touchable';

export interface CountItem extends Action {
  /** Undefined while loading. */
  count: number | undefined;
  /** The figure's colour when it is above zero. */
  alertColor?: string;
}

export function CountCard({ items }: { items: CountItem[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {items.map(({ label, count, alertColor, onPress }, index) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.item, index > 0 && styles.dividedItem]}
        >
          <AppText
            variant="figure"
            color={count ? alertColor : undefined}
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {count === undefined ? '–' : formatCount(count)}
          </AppText>
          <AppText variant="caption" isCentred>
            {label}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  item: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  dividedItem: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
