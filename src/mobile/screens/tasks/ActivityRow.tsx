import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Pill } from '../../components/Pill';
import { getSyncFlags } from '../../components/sync/sync-flags';
import { colors, spacing } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { capitaliseText, formatTimestamp } from '../../locales/formatters';
import type { ActivityEntry } from '../../services/tasks/task-activity';
import { useActivitySummary } from './useActivitySummary';

export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { icon, summary } = useActivitySummary(entry);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.content}>
        <View>
          <AppText variant="label">{summary}</AppText>
          <WrappingRow>
            <AppText variant="caption">
              {capitaliseText(formatTimestamp(t, entry.createdAt, calendar))}
            </AppText>
            {getSyncFlags(t, entry).map(flag => (
              <Pill key={flag.label} {...flag} />
            ))}
          </WrappingRow>
        </View>
        {entry.text !== '' && <AppText selectable>{entry.text}</AppText>}
        {entry.photos.length > 0 && (
          <PhotoGallery title={summary} photos={entry.photos} columnCount={3} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
});
