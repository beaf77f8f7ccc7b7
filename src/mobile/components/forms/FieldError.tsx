import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/announcement';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="alert-circle" color={colors.danger} size="sm" />
      <AppText variant="chip" color={colors.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
