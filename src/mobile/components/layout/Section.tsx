import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { Action } from '../Button';
import { TextButton } from '../TextButton';
import { TitleRow } from './TitleRow';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{ title: string; action?: Action }>): ReactNode {
  return (
    <View style={styles.section}>
      <TitleRow variant="section" title={title}>
        {action && <TextButton {...action} />}
      </TitleRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
