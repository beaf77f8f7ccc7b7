import { sumRatingCounts } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingCounts } from '../../hooks/assets';
import { formatCount } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { Card } from '../layout/Card';
import { TitleRow } from '../layout/TitleRow';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { RatingDistribution } from '../ratings/RatingDistribution';

export function EventProgressCard({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const countsQuery = useRatingCounts({ eventId });
  return (
    <QueryView query={countsQuery}>
      {counts => {
        const totalCount = sumRatingCounts(counts);
        const assessedCount = totalCount - counts.unassessed;
        if (totalCount === 0) {
          return (
            <Notice
              tone="blue"
              icon="map-marker-radius-outline"
              title={t('events.noAssets.title')}
              message={t('events.noAssets.message')}
            />
          );
        }
        return (
          <Card>
            <TitleRow
              variant="row"
              title={t('events.progress', {
                assessed: formatCount(assessedCount),
                total: formatCount(totalCount),
              })}
            >
              <AppText variant="caption">
                {Math.floor((100 * assessedCount) / totalCount)}%
              </AppText>
            </TitleRow>
            <RatingDistribution
              counts={counts}
              onPressRating={rating =>
                navigation.navigate('AssetList', {
                  criteria: { eventId, ratings: [rating] },
                })
              }
            />
          </Card>
        );
      }}
    </QueryView>
  );
}
