import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/layout/Card';
import type { IconName } from '../../config/icons';
import { spacing } from '../../config/theme';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function StatusCard(props: StatusCardProps): ReactNode {
  return (
    <Card aria-live="polite" style={styles.card}>
      <EmptyState {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
