import type { ImportResult } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OutcomeTiles, type Outcome } from './OutcomeTiles';
import { SampleRows } from './SampleRows';
import { SkippedRows } from './SkippedRows';

/** In descending order of the attention that the rows need. */
const REVIEW_ORDER: Outcome[] = ['skipped', 'updated', 'created'];

/** The count of each outcome, and the rows of the selected one. */
export function ImportReport({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const counts: Record<Outcome, number> = {
    created: result.createdCount,
    updated: result.updatedCount,
    unchanged: result.unchangedCount,
    skipped: result.skippedRows.length,
  };
  const [outcome, setOutcome] = useState<Outcome>(
    REVIEW_ORDER.find(name => counts[name] > 0) ?? 'unchanged',
  );

  function renderRows(): ReactNode {
    if (counts[outcome] === 0) {
      return (
        <Notice
          tone="grey"
          icon="information-outline"
          title={t(`assetImport.noRows.${outcome}`)}
        />
      );
    }
    if (outcome === 'skipped') {
      return <SkippedRows rows={result.skippedRows} />;
    }
    return (
      <SampleRows
        key={outcome}
        title={t(`assetImport.outcomes.${outcome}`)}
        rows={result.sampleRows[outcome]}
        rowCount={counts[outcome]}
      />
    );
  }

  return (
    <>
      <OutcomeTiles
        counts={counts}
        selectedOutcome={outcome}
        onSelect={setOutcome}
      />
      {renderRows()}
    </>
  );
}
