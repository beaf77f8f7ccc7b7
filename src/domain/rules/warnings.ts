import type { Warnings } from '../contracts/safety';

// Each line of `restrictions` is one restriction.

function listRestrictions({ restrictions }: Warnings): string[] {
  return restrictions.split('\n').filter(line => line !== '');
}

export function hasWarnings({ hazards, restrictions }: Warnings): boolean {
  return hazards.length > 0 || restrictions !== '';
}

export function combineWarnings(first: Warnings, second: Warnings): Warnings {
  const lines = new Set([first, second].flatMap(listRestrictions));
  return {
    hazards: [...new Set([...first.hazards, ...second.hazards])],
    restrictions: [...lines].join('\n'),
  };
}

export function subtractWarnings(
  warnings: Warnings,
  removed: Warnings,
): Warnings {
  const removedLines = listRestrictions(removed);
  return {
    hazards: warnings.hazards.filter(
      hazard => !removed.hazards.includes(hazard),
    ),
    restrictions: listRestrictions(warnings)
      .filter(line => !removedLines.includes(line))
      .join('\n'),
  };
}
