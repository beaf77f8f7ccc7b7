import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useSession } from '../contexts/SessionContext';
import { IconButton } from './IconButton';

export function useStartCall(): (phone: string) => void {
  const { t } = useTranslation();
  const { openUrl } = useSession().device;
  return phone => {
    openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
      Toast.show({
        type: 'error',
        text1: t('common.cannotCall'),
        text2: phone,
      }),
    );
  };
}

/** Renders nothing when `phone` is empty. */
export function CallButton({
  name,
  phone,
}: {
  name: string;
  phone: string;
}): ReactNode {
  const { t } = useTranslation();
  const startCall = useStartCall();
  return (
    phone !== '' && (
      <IconButton
        variant="tinted"
        icon="phone"
        label={t('common.call', { name })}
        onPress={() => startCall(phone)}
      />
    )
  );
}
