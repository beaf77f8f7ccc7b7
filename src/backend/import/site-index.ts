import {
  getBoundsAround,
  getDistanceMetres,
  type Position,
} from '@standfast/domain';
import { foldText } from './cell-text';

export const SAME_SITE_METRES = 50;

const CELLS_PER_DEGREE = 500;

interface Site extends Position {
  name: string;
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

/** Indexes by grid cell as well as by name, because thousands of assets can share a name such as "Culvert". */
export class SiteIndex<Entry extends Site> {
  private readonly entriesByKey = new Map<string, Entry[]>();

  addEntry(entry: Entry): void {
    const key = `${getCellIndex(entry.lat)} ${getCellIndex(entry.lng)} ${foldText(entry.name)}`;
    const entries = this.entriesByKey.get(key) ?? [];
    entries.push(entry);
    this.entriesByKey.set(key, entries);
  }

  /** Returns the entries with the same name within `SAME_SITE_METRES`, nearest first. */
  findEntries(site: Site): Entry[] {
    const name = foldText(site.name);
    const { south, north, west, east } = getBoundsAround(
      site,
      SAME_SITE_METRES,
    );
    const keys: string[] = [];
    for (let y = getCellIndex(south); y <= getCellIndex(north); y++) {
      for (let x = getCellIndex(west); x <= getCellIndex(east); x++) {
        keys.push(`${y} ${x} ${name}`);
      }
    }
    return keys
      .flatMap(key => this.entriesByKey.get(key) ?? [])
      .map(entry => ({ entry, metres: getDistanceMetres(site, entry) }))
      .filter(({ metres }) => metres <= SAME_SITE_METRES)
      .sort((first, second) => first.metres - second.metres)
      .map(({ entry }) => entry);
  }
}
