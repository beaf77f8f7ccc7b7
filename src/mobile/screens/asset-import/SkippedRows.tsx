import { SKIP_CODES, type SkippedRow } from '@standfast/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { spacing } from '../../config/theme';
import { formatCount, joinDetails } from '../../locales/formatters';
import { ExpandingList } from './ExpandingList';

/** Groups `rows` by reason, so that a few errors are not lost among many rows outside the territory. */
export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactNode {
  const { t } = useTranslation();
  const groups = SKIP_CODES.map(code => ({
    code,
    groupRows: rows.filter(row => row.code === code),
  })).filter(({ groupRows }) => groupRows.length > 0);

  function renderRow({
    rowNumber,
    name,
    value,
    originalRowNumber,
  }: SkippedRow): ReactElement {
    return (
      <ListRow
        key={rowNumber}
        title={name || t('assetImport.unnamed')}
        subtitle={
          originalRowNumber === undefined
            ? value
            : t('assetImport.sameAsRow', { rowNumber: originalRowNumber })
        }
        trailing={
          <Pill tone="yellow" label={t('assetImport.row', { rowNumber })} />
        }
      />
    );
  }

  return groups.map(({ code, groupRows }) => (
    <Section
      key={code}
      title={joinDetails(
        t(`assetImport.skipReasons.${code}.title`),
        formatCount(groupRows.length),
      )}
    >
      <AppText variant="caption" style={styles.hint}>
        {t(`assetImport.skipReasons.${code}.hint`)}
      </AppText>
      <ExpandingList rows={groupRows} renderRow={renderRow} />
    </Section>
  ));
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.sm },
});
