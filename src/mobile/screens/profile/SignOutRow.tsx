import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useSignOut } from '../../hooks/authentication';
import { useUnsentWorkCount } from '../../hooks/sync';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { data: unsentCount = 0 } = useUnsentWorkCount();
  const signOut = useSignOut();
  const sheet = useSheetState();
  return (
    <>
      <ListRow
        title={t('profile.signOut')}
        leading={<IconTile icon="logout" />}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        state={sheet}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t(
          unsentCount > 0 ? 'profile.signOutAnyway' : 'profile.signOut',
        )}
        cancelLabel={t('profile.staySignedIn')}
        isDestructive={unsentCount > 0}
        onConfirm={signOut.mutate}
      >
        {unsentCount > 0 && (
          <Notice
            tone="yellow"
            icon="cloud-alert-outline"
            title={t('profile.unsentWork.title', { count: unsentCount })}
            message={t('profile.unsentWork.message')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
