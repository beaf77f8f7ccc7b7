import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppNavigation } from '../../navigation/routes';

export function BackToSignInButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="arrow-left"
      label={t('signIn.back')}
      onPress={() => navigation.popTo('SignIn')}
    />
  );
}
