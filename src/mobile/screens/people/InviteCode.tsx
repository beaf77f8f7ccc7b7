import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../config/theme';

/** One row for each group of `code`, with the word to say under each character. */
export function InviteCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  const spellingAlphabet: Record<string, string> = t(
    'userInvite.spellingAlphabet',
    { returnObjects: true },
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('userInvite.codeLabel', { code })}
      style={styles.groups}
    >
      {code.split('-').map((group, groupIndex) => (
        <View key={groupIndex} style={styles.group}>
          {Array.from(group, (character, index) => (
            <View key={index} style={styles.character}>
              <AppText variant="figure" color={colors.selected} isCentred>
                {character}
              </AppText>
              <AppText
                variant="caption"
                isCentred
                adjustsFontSizeToFit
                numberOfLines={1}
              >
                {spellingAlphabet[character]}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.sm },
  group: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primarySurface,
  },
  character: { flex: 1 },
});
