import type { MaintenanceSchedule } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../config/theme';
import { useSetActive } from '../../hooks/online-writes';

/** Pausing and resuming apply at once, and leave the form's unsaved input as it is. */
export function ScheduleStatusCard({
  schedule: { id, active },
}: {
  schedule: MaintenanceSchedule;
}): ReactNode {
  const { t } = useTranslation();
  const setActive = useSetActive('maintenanceSchedules', id);
  const status = active ? 'active' : 'paused';
  return (
    <ListCard>
      <ListRow
        title={t(`schedules.filters.${status}`)}
        subtitle={t(`schedules.${status}Message`)}
        trailing={
          <Button
            variant="secondary"
            icon={active ? 'pause' : 'play'}
            label={t(active ? 'schedules.pause' : 'schedules.resume')}
            style={styles.button}
            isBusy={setActive.isPending}
            onPress={() => setActive.mutate(!active)}
          />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  button: { paddingRight: spacing.md },
});
