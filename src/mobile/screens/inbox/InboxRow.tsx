import type { NotificationKind } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { RATING_ICONS, type IconName } from '../../config/icons';
import { colors, fonts, radii, spacing, type Tone } from '../../config/theme';
import type { InboxEntry } from '../../database/notifications';
import { useTerritoryCalendar } from '../../hooks/account';
import {
  capitaliseText,
  formatTimestamp,
  joinDetails,
} from '../../locales/formatters';

const UNREAD_DOT_SIZE = 10;

const KIND_TILES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  redRating: { icon: RATING_ICONS.red, tone: 'red' },
  allocate: { icon: 'clipboard-arrow-down-outline', tone: 'blue' },
  assign: { icon: 'account-hard-hat-outline', tone: 'blue' },
  decline: { icon: 'arrow-u-left-top', tone: 'yellow' },
  complete: { icon: 'check-decagram-outline', tone: 'violet' },
  reopen: { icon: 'restore', tone: 'yellow' },
  recall: { icon: 'clipboard-arrow-left-outline', tone: 'grey' },
  cancel: { icon: 'cancel', tone: 'grey' },
  assignAssets: { icon: 'clipboard-account-outline', tone: 'blue' },
  overdue: { icon: 'clock-alert-outline', tone: 'red' },
};

export function InboxRow({
  entry: { kind, title, body, createdAt, isRead },
  onPress,
}: {
  entry: InboxEntry;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const time = capitaliseText(formatTimestamp(t, createdAt, calendar));
  return (
    <Touchable
      aria-label={joinDetails(!isRead && t('inbox.unread'), title, body, time)}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile {...KIND_TILES[kind]} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant="row"
            style={[styles.title, isRead && styles.readTitle]}
          >
            {title}
          </AppText>
          {!isRead && <View style={styles.unreadDot} />}
        </View>
        <AppText color={isRead ? colors.textSecondary : colors.text}>
          {body}
        </AppText>
        <AppText variant="caption" style={!isRead && styles.unreadTime}>
          {time}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  readTitle: { fontFamily: fonts.regular },
  unreadTime: { fontFamily: fonts.medium, color: colors.primary },
  unreadDot: {
    width: UNREAD_DOT_SIZE,
    height: UNREAD_DOT_SIZE,
    marginTop: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
