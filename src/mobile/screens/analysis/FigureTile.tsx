import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../config/theme';

interface FigureTileProps {
  /** Null when there is nothing to measure; the tile then shows `placeholder` and is not a button. */
  figure: string | null;
  placeholder?: string;
  caption: string;
  onPress: () => void;
}

export function FigureTile({
  figure,
  placeholder,
  caption,
  onPress,
}: FigureTileProps): ReactNode {
  const card = (
    <Card style={styles.card}>
      <AppText variant={figure === null ? 'label' : 'figure'}>
        {figure ?? placeholder}
      </AppText>
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
  return figure === null ? (
    <View accessible style={styles.tile}>
      {card}
    </View>
  ) : (
    <Touchable onPress={onPress} style={styles.tile}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
});
