import type { Trade } from './catalogues/contractor-profiles';
import type { StepName } from './task-steps';

export type Scenario = StepName[];

const DRAFT: Scenario = [];
const ALLOCATED: Scenario = ['allocate'];
const ACCEPTED: Scenario = [...ALLOCATED, 'accept'];
const ASSIGNED: Scenario = [...ACCEPTED, 'assign'];
const STARTED: Scenario = [...ASSIGNED, 'start'];
const PROGRESSING: Scenario = [...ASSIGNED, 'comment', 'start', 'progress'];
const COMPLETED: Scenario = [...STARTED, 'progress', 'complete'];
export const VERIFIED: Scenario = [...COMPLETED, 'verify'];

/** Each occurs once, on the firm's oldest task. */
const FIRST_SCENARIOS: Partial<Record<Trade, Scenario>> = {
  roofing: [...COMPLETED, 'reopen'],
  building: [...ALLOCATED, 'decline'],
  civil: [...ALLOCATED, 'cancel'],
};

const REPEATING_SCENARIOS = [
  VERIFIED,
  PROGRESSING,
  COMPLETED,
  ASSIGNED,
  ALLOCATED,
  ACCEPTED,
  STARTED,
  ASSIGNED,
  DRAFT,
  DRAFT,
  ALLOCATED,
];

/** `taskIndex` counts the tasks of the trade's firm in an active event, oldest first. */
export function getScenario(trade: Trade, taskIndex: number): Scenario {
  const firstScenario = taskIndex === 0 ? FIRST_SCENARIOS[trade] : undefined;
  return (
    firstScenario ??
    REPEATING_SCENARIOS[taskIndex % REPEATING_SCENARIOS.length] ??
    DRAFT
  );
}
