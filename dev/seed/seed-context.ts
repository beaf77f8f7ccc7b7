import { SimpleFaker } from '@faker-js/faker';
import {
  getStartOfDate,
  type CalendarDate,
  type Timestamp,
  type User,
} from '@standfast/domain';
import type { Dependencies } from '../../src/backend/dependencies';
import type { IllustrationRenderer } from './illustrations/renderer';

const RANDOM_SEED = 1974;
const MS_PER_HOUR = 60 * 60 * 1000;

export interface SeedContext {
  dependencies: Dependencies;
  /** Draw values before any concurrent `await`, or their order differs between runs. */
  random: SimpleFaker;
  renderIllustration: IllustrationRenderer;
  utcOffsetMinutes: number;
  now: Timestamp;
  today: CalendarDate;
  lastYear: number;
  admin: User;
  coordinator: User;
  assessors: User[];
}

export function createRandom(): SimpleFaker {
  return new SimpleFaker({ seed: RANDOM_SEED });
}

/** Returns dependencies with which a service acts as if it were called at `time`. */
export function getDependenciesAt(
  { dependencies }: SeedContext,
  time: Timestamp,
): Dependencies {
  return { ...dependencies, clock: { now: () => new Date(time) } };
}

/** `hour` is on the territory's clock and can be fractional. */
export function getTimestamp(
  { utcOffsetMinutes }: SeedContext,
  date: CalendarDate,
  hour: number,
): Timestamp {
  const startOfDateMs = Date.parse(getStartOfDate(date, utcOffsetMinutes));
  return new Date(startOfDateMs + hour * MS_PER_HOUR).toISOString();
}
