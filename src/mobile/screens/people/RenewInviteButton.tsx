import type { User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useRenewInvite } from '../../hooks/people';
import { useAppNavigation } from '../../navigation/routes';

export function RenewInviteButton({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const renewInvite = useRenewInvite();
  const sheet = useSheetState();

  function createInvite(): void {
    renewInvite.mutate(user.id, {
      onSuccess: invitation =>
        navigation.navigate('UserInvite', { invitation }),
    });
  }

  return (
    <>
      {user.hasJoined && (
        <AppText variant="caption" isCentred>
          {t('users.renewInvite.resetHint')}
        </AppText>
      )}
      <Button
        variant={user.hasJoined ? 'secondary' : 'primary'}
        icon="email-fast-outline"
        label={t('users.renewInvite.action')}
        isBusy={renewInvite.isPending}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        state={sheet}
        title={t('users.renewInvite.title')}
        message={t(
          user.hasJoined
            ? 'users.renewInvite.resetMessage'
            : 'users.renewInvite.message',
          { name: user.displayName },
        )}
        confirmLabel={t('users.createInvite')}
        onConfirm={createInvite}
      />
    </>
  );
}
