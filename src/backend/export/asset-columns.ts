import { findEventSinceGreen, type DisasterEvent } from '@standfast/domain';
import type { ExportedAsset } from '../models/export.model';
import type { CsvColumn } from './csv';
import {
  formatBoolean,
  formatEnumValue,
  formatHazards,
  RATING_LABELS,
} from './labels';

/** The import recognises the columns before "Rating", and ignores the others. */
export function listAssetCsvColumns(
  events: DisasterEvent[],
  utcOffsetMinutes: number,
): CsvColumn<ExportedAsset>[] {
  function formatRating(asset: ExportedAsset): string {
    const newerEvent = findEventSinceGreen(asset, events, utcOffsetMinutes);
    if (newerEvent) {
      return `Not checked since ${newerEvent.name}`;
    }
    return asset.latestRating
      ? RATING_LABELS[asset.latestRating]
      : 'Not assessed';
  }

  return [
    { header: 'Standfast code', getValue: row => row.code },
    { header: 'Name', getValue: row => row.name },
    { header: 'Category', getValue: row => formatEnumValue(row.category) },
    {
      header: 'Criticality',
      getValue: row => formatEnumValue(row.criticality),
    },
    { header: 'Address', getValue: row => row.addressText },
    { header: 'Latitude', getValue: row => row.lat },
    { header: 'Longitude', getValue: row => row.lng },
    { header: 'Standfast register', getValue: row => row.registerName },
    { header: 'Register ID', getValue: row => row.externalId },
    { header: 'Rating', getValue: formatRating },
    { header: 'Rated at', getTime: row => row.ratedAt },
    { header: 'Hazards', getValue: row => formatHazards(row.hazards) },
    { header: 'Restrictions', getValue: row => row.restrictions },
    { header: 'Archived', getValue: row => formatBoolean(row.archived) },
  ];
}
