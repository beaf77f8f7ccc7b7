import type { Condition, DamageLevel, Hazard, Rating } from '@standfast/domain';

export const RATING_LABELS: Record<Rating, string> = {
  green: 'Green (safe to use)',
  yellow: 'Yellow (restricted use)',
  red: 'Red (unsafe)',
};

export const DAMAGE_LABELS: Record<DamageLevel, string> = {
  0: '0 None',
  1: '1 Minor',
  2: '2 Moderate',
  3: '3 Severe',
  4: '4 Destroyed',
};

export const CONDITION_LABELS: Record<Condition, string> = {
  1: '1 Very good',
  2: '2 Good',
  3: '3 Fair',
  4: '4 Poor',
  5: '5 Very poor',
};

/** For example, `inProgress` becomes "In progress". */
export function formatEnumValue(value: string): string {
  const words = value.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function formatHazards(hazards: Hazard[]): string {
  return hazards.map(formatEnumValue).join(', ');
}

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}
