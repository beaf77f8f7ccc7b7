import type { Timestamp } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { spacing, tones } from '../../config/theme';
import type { AssessmentEntry } from '../../database/assessments';
import { useTerritoryCalendar } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp } from '../../locales/formatters';

/** Replaces the rating's banner. */
export function VoidedBanner({
  voidedAt,
  voidedBy,
  voidReason,
}: Pick<AssessmentEntry, 'voidedBy' | 'voidReason'> & {
  voidedAt: Timestamp;
}): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const name = useUserName(voidedBy);
  const color = tones.grey.onSolid;
  return (
    <Card style={styles.banner}>
      <View style={styles.header}>
        <Icon name="cancel" color={color} size="xl" />
        <View style={styles.title}>
          <AppText role="heading" variant="title" color={color}>
            {t('voiding.voided')}
          </AppText>
          <AppText variant="caption" color={color}>
            {t('voiding.by', {
              name,
              time: formatTimestamp(t, voidedAt, calendar),
            })}
          </AppText>
        </View>
      </View>
      <AppText selectable color={color}>
        {voidReason}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: tones.grey.solid },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
