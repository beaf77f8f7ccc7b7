import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { colors, radii, spacing, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';

const BADGE_SIZE = 96;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'blue',
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
        <Icon name={icon} color={tones[tone].onTint} size="xl" />
      </View>
      <AppText role="heading" variant="title" isCentred>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentred>
        {message}
      </AppText>
      {action && (
        <Button {...action} variant="secondary" style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.full,
  },
  action: { marginTop: spacing.md, marginHorizontal: spacing.md },
});
