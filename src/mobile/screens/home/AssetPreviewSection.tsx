import type { ReactNode } from 'react';
import { AssetRow } from '../../components/assets/AssetRow';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { useAssetPages, type AssetCriteria } from '../../hooks/assets';
import { useRecentFix } from '../../hooks/location';
import { useAppNavigation } from '../../navigation/routes';

const ROW_COUNT = 4;

interface AssetPreviewSectionProps {
  title: string;
  /** The label of the link to the whole list. */
  linkLabel: string;
  criteria: AssetCriteria;
}

/** The nearest few of the matching assets. */
export function AssetPreviewSection({
  title,
  linkLabel,
  criteria,
}: AssetPreviewSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const origin = useRecentFix();
  const { data: assets = [] } = useAssetPages(criteria, origin, ROW_COUNT);
  if (assets.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={{
        label: linkLabel,
        onPress: () =>
          navigation.navigate('AssetList', {
            title,
            criteria,
            isNearestFirst: true,
          }),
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
