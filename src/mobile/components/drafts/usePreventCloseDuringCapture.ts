import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';

/**
 * Each photo is added through the form's editor when it has been resized. After the form
 * was closed and reopened, that editor would store its outdated draft over the newer one.
 */
export function usePreventCloseDuringCapture(isCapturing: boolean): void {
  const { t } = useTranslation();
  usePreventRemove(isCapturing, () =>
    Toast.show({
      type: 'info',
      text1: t('drafts.addingPhotos.title'),
      text2: t('drafts.addingPhotos.message'),
    }),
  );
}
