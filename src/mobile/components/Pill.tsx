import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { radii, spacing, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Pill({ label, tone, icon }: PillProps): ReactNode {
  const { tint, onTint } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} color={onTint} size="xs" />}
      <AppText variant="badge" color={onTint} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
