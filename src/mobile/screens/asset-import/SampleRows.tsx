import type { SampleRow } from '@standfast/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { CATEGORY_ICONS } from '../../config/icons';
import { formatCount, joinDetails } from '../../locales/formatters';
import { ExpandingList } from './ExpandingList';

interface SampleRowsProps {
  title: string;
  rows: SampleRow[];
  /** The number of rows that `rows` is a sample of. */
  rowCount: number;
}

export function SampleRows({
  title,
  rows,
  rowCount,
}: SampleRowsProps): ReactNode {
  const { t } = useTranslation();

  function renderRow({
    rowNumber,
    name,
    category,
    asset,
    changedFields,
  }: SampleRow): ReactElement {
    return (
      <ListRow
        key={rowNumber}
        title={name}
        subtitle={joinDetails(
          t('assetImport.row', { rowNumber }),
          asset?.code,
          changedFields.includes('name')
            ? t('assetImport.previousName', { name: asset?.name })
            : t(`categories.${category}`),
        )}
        leading={<IconTile icon={CATEGORY_ICONS[category]} />}
      >
        {changedFields.map(field => (
          <Pill
            key={field}
            tone="violet"
            label={t(`assetImport.fields.${field}`)}
          />
        ))}
      </ListRow>
    );
  }

  return (
    <Section title={joinDetails(title, formatCount(rowCount))}>
      <ExpandingList rows={rows} renderRow={renderRow} />
      {rowCount > rows.length && (
        <AppText variant="caption" isCentred>
          {t('assetImport.sampleLimit', { sampleCount: rows.length })}
        </AppText>
      )}
    </Section>
  );
}
