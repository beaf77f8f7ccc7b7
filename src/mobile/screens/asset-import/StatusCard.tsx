import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/layout/Card';
import type { IconName } from '../../config/icons';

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
  card: { paddingHorizontal: 0, paddingVertical: 0 },
});
