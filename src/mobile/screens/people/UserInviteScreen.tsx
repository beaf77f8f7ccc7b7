import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleRow } from '../../components/layout/TitleRow';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { colors, spacing } from '../../config/theme';
import { useInviteMessage } from '../../hooks/invite-message';
import type { ScreenProps } from '../../navigation/routes';
import { InviteCode } from './InviteCode';

export function UserInviteScreen({
  route,
}: ScreenProps<'UserInvite'>): ReactNode {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { user, inviteUrl } = route.params.invitation;
  const { code, composeMessage } = useInviteMessage(route.params.invitation);

  return (
    <Screen>
      <ScreenHeader
        exit="close"
        title={t('userInvite.title')}
        subtitle={user.displayName}
      />
      {/* The body has no focusable child, so a hardware keyboard needs `tabIndex` to scroll it. */}
      <ScrollBody tabIndex={0}>
        <Card style={styles.card}>
          <TitleRow variant="section" title={t('invite.code')}>
            <Pill
              tone="blue"
              icon="clock-outline"
              label={t('userInvite.lifetime')}
            />
          </TitleRow>
          <InviteCode code={code} />
          <AppText color={colors.textSecondary}>
            {t('userInvite.instructions')}
          </AppText>
        </Card>
        <Notice
          tone="blue"
          icon="information-outline"
          title={t('userInvite.shownOnce.title')}
          message={t('userInvite.shownOnce.message')}
        />
        <Card style={styles.card}>
          <TitleRow variant="label" title={t('userInvite.link')} />
          <AppText selectable variant="caption">
            {inviteUrl}
          </AppText>
        </Card>
      </ScrollBody>
      <ScreenFooter>
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isNarrowScreen ? undefined : 'message-text-outline'}
            label={t('userInvite.sms')}
            onPress={() => composeMessage('sms')}
          />
          <Button
            icon={isNarrowScreen ? undefined : 'email-outline'}
            label={t('userInvite.email')}
            onPress={() => composeMessage('email')}
          />
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
});
