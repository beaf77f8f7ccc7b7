import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetRow } from '../../components/assets/AssetRow';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { useAssetPages, type AssetCriteria } from '../../hooks/assets';
import { useRecentFix } from '../../hooks/location';
import { useAppNavigation } from '../../navigation/routes';

const ROW_COUNT = 4;

/** The event's nearest assets that have no current rating. */
export function NextToAssessSection({
  eventId,
}: {
  eventId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const origin = useRecentFix();
  const criteria: AssetCriteria = { eventId, ratings: ['unassessed'] };
  const { data: assets = [] } = useAssetPages(criteria, origin, ROW_COUNT);

  if (assets.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('home.nextToAssess')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('AssetList', { criteria }),
      }}
    >
      <ListCard>
        {assets.map(asset => (
          <AssetRow key={asset.id} asset={asset} origin={origin} />
        ))}
      </ListCard>
    </Section>
  );
}
