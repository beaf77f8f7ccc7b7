import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../config/icons';
import { radii, spacing, tones, type Tone } from '../config/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextButton } from './TextButton';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  action,
  onDismiss,
}: NoticeProps): ReactNode {
  const { t } = useTranslation();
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
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.hideNotice')}
            onPress={onDismiss}
          />
        </View>
      )}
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
  dismiss: { alignSelf: 'flex-start', margin: -spacing.md },
  action: { alignItems: 'flex-start', marginTop: spacing.sm },
});
