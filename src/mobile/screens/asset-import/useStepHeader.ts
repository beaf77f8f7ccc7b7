import { useTranslation } from 'react-i18next';
import type { ScreenHeaderProps } from '../../components/layout/ScreenHeader';

const STEPS = ['file', 'columns', 'preview'] as const;

export function useStepHeader(step: (typeof STEPS)[number]): ScreenHeaderProps {
  const { t } = useTranslation();
  return {
    title: t('assetImport.title'),
    subtitle: t('assetImport.step', {
      number: STEPS.indexOf(step) + 1,
      total: STEPS.length,
      name: t(`assetImport.steps.${step}`),
    }),
    exit: step === 'preview' ? 'back' : 'close',
  };
}
