import type { EventType } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TitleRow } from '../../components/layout/TitleRow';
import { TextButton } from '../../components/TextButton';
import { colors, radii, spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useLessons } from '../../hooks/lessons';
import { joinDetails } from '../../locales/formatters';

const COLLAPSED_LESSON_COUNT = 2;
const COLLAPSED_LINE_COUNT = 3;

/** The lessons of the existing events of `eventType`, newest first. Renders nothing when there are none. */
export function EarlierLessons({
  eventType,
}: {
  eventType: EventType;
}): ReactNode {
  const { t } = useTranslation();
  const events = useAccount().events.filter(event => event.type === eventType);
  const { data: lessons = [] } = useLessons(events.map(event => event.id));
  const [isExpanded, setIsExpanded] = useState(false);
  const shownLessons = lessons
    .slice(isExpanded ? 0 : -COLLAPSED_LESSON_COUNT)
    .reverse();

  if (lessons.length === 0) {
    return null;
  }
  return (
    <View style={styles.panel}>
      <TitleRow
        variant="label"
        title={t(`lessons.earlier.titles.${eventType}`)}
      >
        <Icon name="lightbulb-on-outline" color={colors.primaryDark} />
      </TitleRow>
      {shownLessons.map(({ id, eventId, category, text }) => (
        <View key={id} style={styles.lesson}>
          <AppText variant="badge" color={colors.primaryDark}>
            {joinDetails(
              category,
              events.find(event => event.id === eventId)?.name,
            )}
          </AppText>
          <AppText
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          >
            {text}
          </AppText>
        </View>
      ))}
      <TextButton
        label={
          isExpanded
            ? t('lessons.earlier.collapse')
            : t('lessons.earlier.expand', { count: lessons.length })
        }
        color={colors.primaryDark}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  lesson: { gap: spacing.xxs },
});
