import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { RATING_ICONS } from '../../config/icons';
import { RATING_TONES } from '../../config/theme';
import { useRatingCounts, type AssetCriteria } from '../../hooks/assets';
import { useAppNavigation } from '../../navigation/routes';

const NON_GREEN_RATINGS = ['red', 'yellow', 'unassessed'] as const;

/** The event's critical assets that are not known to be safe. */
export function CriticalAssetsSection({
  eventId,
}: {
  eventId: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const criteria: AssetCriteria = { eventId, criticalities: ['critical'] };
  const { data: counts } = useRatingCounts(criteria);
  const ratings = NON_GREEN_RATINGS.filter(
    rating => counts && counts[rating] > 0,
  );

  if (!counts || ratings.length === 0) {
    return null;
  }
  return (
    <Section title={t('home.criticalAssets.title')}>
      <ListCard>
        {ratings.map(rating => (
          <ListRow
            key={rating}
            title={t(`home.criticalAssets.${rating}`, {
              count: counts[rating],
            })}
            subtitle={t(`ratings.${rating}.advice`)}
            leading={
              <IconTile
                icon={RATING_ICONS[rating]}
                tone={RATING_TONES[rating]}
              />
            }
            onPress={() =>
              navigation.navigate('AssetList', {
                criteria: { ...criteria, ratings: [rating] },
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
