import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { Touchable } from '../../components/Touchable';
import { spacing, typography } from '../../config/theme';

/** Sets the words after the number in a smaller size, so that "22.9 days" fits on one line. */
function Figure({ text }: { text: string }): ReactNode {
  const [amount = ''] = text.split(' ');
  return (
    <AppText variant="section" style={styles.figure}>
      <AppText variant="figure">{amount}</AppText>
      {text.slice(amount.length)}
    </AppText>
  );
}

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
      {figure === null ? (
        <AppText variant="label">{placeholder}</AppText>
      ) : (
        <Figure text={figure} />
      )}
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
  figure: { lineHeight: typography.figure.lineHeight },
  card: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
  },
});
