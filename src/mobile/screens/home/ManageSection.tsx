import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../navigation/routes';

export function ManageSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('home.manage.title')}>
      <ListCard>
        <ListRow
          title={t('events.title')}
          subtitle={t('home.manage.events')}
          leading={<IconTile icon="calendar-alert-outline" />}
          onPress={() => navigation.navigate('EventList')}
        />
        <ListRow
          title={t('assets.add')}
          subtitle={t('home.manage.addAsset')}
          leading={<IconTile icon="office-building-plus-outline" />}
          onPress={() => navigation.navigate('AssetForm', {})}
        />
      </ListCard>
    </Section>
  );
}
