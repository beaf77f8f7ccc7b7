import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { radii, spacing, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const { tint, onTint } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} color={onTint} />
      <View style={styles.text}>
        <AppText variant="label" color={onTint}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="caption" color={onTint}>
            {message}
          </AppText>
        )}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} color={tones.blue.onTint} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
});
