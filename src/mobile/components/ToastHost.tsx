import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import type { IconName } from '../config/icons';
import { colors, radii, shadows, spacing, tones } from '../config/theme';
import { useAnnouncement } from '../hooks/announcement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Exceeds the height of the tab bar and of a screen's footer. */
const BOTTOM_OFFSET = 88;

function ToastCard({
  toast,
  icon,
  backgroundColor,
}: {
  toast: ToastConfigParams<unknown>;
  icon: IconName;
  backgroundColor: string;
}): ReactNode {
  const { t } = useTranslation();
  const { isVisible, text1 = '', text2 = '' } = toast;
  useAnnouncement(isVisible ? `${text1}\n${text2}` : null);

  if (!isVisible) {
    return null;
  }
  return (
    <View role="alert" style={[styles.card, { backgroundColor }]}>
      <Icon name={icon} color={colors.textOnDark} />
      <View style={styles.text}>
        <AppText variant="label" color={colors.textOnDark}>
          {text1}
        </AppText>
        {text2 !== '' && (
          <AppText variant="caption" color={colors.textOnDarkSecondary}>
            {text2}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        onPress={Toast.hide}
      />
    </View>
  );
}

// Success is navy: a green tick over an unsafe building would read as its rating.
const TOAST_CONFIG: ToastConfig = {
  success: toast => (
    <ToastCard
      toast={toast}
      icon="content-save-check-outline"
      backgroundColor={colors.navy}
    />
  ),
  info: toast => (
    <ToastCard
      toast={toast}
      icon="information-outline"
      backgroundColor={colors.navy}
    />
  ),
  error: toast => (
    <ToastCard
      toast={toast}
      icon="alert-circle-outline"
      backgroundColor={tones.red.onTint}
    />
  ),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
});
