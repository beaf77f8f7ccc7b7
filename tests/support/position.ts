import type { Position } from '@standfast/domain';

/** The default position of test assets, assessments and GPS fixes: Nightcliff, in Darwin. */
export const TEST_POSITION: Position = { lat: -12.383, lng: 130.852 };
