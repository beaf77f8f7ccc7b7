import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  state,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  children,
}: PropsWithChildren<ConfirmSheetProps>): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet state={state} title={title}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => state.closeAndRun(onConfirm)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="secondary"
          onPress={state.closeSheet}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.xs },
});
