import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastData,
} from 'react-native-toast-message';
import type { IconName } from '../config/icons';
import { colors, radii, shadows, spacing, type Tone } from '../config/theme';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { IconButton } from './IconButton';
import { useTranslation } from 'react-i18next';

const FOOTER_CLEARANCE = 88;

function ToastCard({
  text1,
  text2,
  icon,
  tone,
}: ToastData & { icon: IconName; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <ListRow
        title={text1 ?? ''}
        subtitle={text2}
        leading={<IconTile icon={icon} tone={tone} />}
        trailing={
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.dismiss')}
            onPress={Toast.hide}
          />
        }
      />
    </View>
  );
}

// Success is blue: a green tick over an unsafe building would read as its rating.
const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1, text2 }) =>
    isVisible && (
      <ToastCard
        text1={text1}
        text2={text2}
        icon="content-save-check-outline"
        tone="blue"
      />
    ),
  error: ({ isVisible, text1, text2 }) =>
    isVisible && (
      <ToastCard
        text1={text1}
        text2={text2}
        icon="alert-circle-outline"
        tone="red"
      />
    ),
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // Clears the tab bar or a screen's footer, and leaves the header's controls usable.
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
