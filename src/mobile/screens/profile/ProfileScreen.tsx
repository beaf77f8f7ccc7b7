import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftsSection } from '../../components/drafts/DraftsSection';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { UserIdentity } from '../../components/UserIdentity';
import { useAccount } from '../../contexts/AccountContext';
import { useQueueEntries } from '../../hooks/sync';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { SignOutRow } from './SignOutRow';
import { SyncQueueSection } from './SyncQueueSection';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, contractor } = useAccount();
  const entriesQuery = useQueueEntries();
  return (
    <Screen>
      <ScreenHeader exit="none" title={t('tabs.Profile')}>
        <UserIdentity
          displayName={user.displayName}
          details={joinDetails(t(`roles.${user.role}`), user.phone)}
        />
      </ScreenHeader>
      <SyncingScrollBody>
        <QueryView query={entriesQuery}>
          {entries => <SyncQueueSection entries={entries} />}
        </QueryView>
        <DraftsSection />
        <Section title={t('profile.account')}>
          <ListCard>
            {user.email !== null && (
              <ListRow
                title={t('signIn.email')}
                subtitle={user.email}
                leading={<IconTile icon="email-outline" />}
              />
            )}
            {contractor && (
              <ListRow
                title={t('users.contractor')}
                subtitle={contractor.name}
                leading={<IconTile icon="account-hard-hat-outline" />}
              />
            )}
            <ListRow
              title={t('profile.nameAndPhone')}
              leading={<IconTile icon="account-edit-outline" />}
              onPress={() => navigation.navigate('ProfileForm')}
            />
            <ListRow
              title={t('profile.password.change')}
              leading={<IconTile icon="lock-outline" />}
              onPress={() => navigation.navigate('PasswordForm')}
            />
            <SignOutRow />
          </ListCard>
        </Section>
      </SyncingScrollBody>
    </Screen>
  );
}
