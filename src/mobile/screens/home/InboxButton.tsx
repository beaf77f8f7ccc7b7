import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '../../config/theme';
import { useUnreadIds } from '../../hooks/notifications';
import { useAppNavigation } from '../../navigation/routes';

const MAX_BADGE_COUNT = 99;
const BADGE_SIZE = 20;

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadIds().data?.length ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount > 0
            ? t('inbox.titleWithCount', { unreadCount })
            : t('inbox.title')
        }
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="badge"
            color={colors.primaryDark}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {unreadCount > MAX_BADGE_COUNT
              ? `${MAX_BADGE_COUNT}+`
              : unreadCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
