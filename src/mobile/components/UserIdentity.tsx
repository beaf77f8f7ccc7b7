import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';

function getInitials(displayName: string): string {
  const initials = displayName
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return [initials.shift(), initials.pop()].join('').toUpperCase();
}

/** A user's initials and name, for a screen header. */
export function UserIdentity({
  displayName,
  details,
}: {
  displayName: string;
  details: string;
}): ReactNode {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.avatar}>
        <AppText
          variant="row"
          color={colors.textOnDark}
          allowFontScaling={false}
        >
          {getInitials(displayName)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="section"
          color={colors.textOnDark}
          numberOfLines={2}
        >
          {displayName}
        </AppText>
        <AppText variant="caption" color={colors.textOnDarkSecondary}>
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  avatar: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryDark,
  },
  text: { flex: 1 },
});
