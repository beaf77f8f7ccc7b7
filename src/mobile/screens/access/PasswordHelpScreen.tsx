import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { colors } from '../../config/theme';
import type { ScreenProps } from '../../navigation/routes';
import { AccessLayout } from './AccessLayout';
import { BackToSignInButton } from './BackToSignInButton';

export function PasswordHelpScreen({
  navigation,
}: ScreenProps<'PasswordHelp'>): ReactNode {
  const { t } = useTranslation();
  return (
    <AccessLayout
      title={t('passwordHelp.title')}
      secondaryAction={<BackToSignInButton />}
    >
      <AppText color={colors.textSecondary}>
        {t('passwordHelp.message')}
      </AppText>
      <Notice
        tone="blue"
        icon="cellphone-check"
        title={t('passwordHelp.workKept.title')}
        message={t('passwordHelp.workKept.message')}
      />
      <Button
        label={t('passwordHelp.enterCode')}
        onPress={() => navigation.replace('AcceptInvite')}
      />
    </AccessLayout>
  );
}
