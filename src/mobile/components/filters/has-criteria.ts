/** True when any field of a list's filter is set. */
export function hasCriteria(criteria: object): boolean {
  return Object.values(criteria).flat().some(Boolean);
}
