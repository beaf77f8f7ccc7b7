import { useTranslation } from 'react-i18next';
import { useSession } from '../contexts/SessionContext';
import type { Action } from './Button';

/** The action of a notice about a denied permission. */
export function useOpenSettingsAction(): Action {
  const { t } = useTranslation();
  const { openSettings } = useSession().device;
  return {
    label: t('common.openSettings'),
    onPress: () => void openSettings(),
  };
}
