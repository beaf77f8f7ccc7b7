import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useSession } from '../contexts/SessionContext';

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
