import type { TestPhone } from '../../support/phone/test-phone';
import {
  advanceTime,
  disconnectPhones,
  reconnectPhones,
  reorderCommits,
  requestSync,
  restartApp,
  restartServer,
  sendLateDuplicates,
  setPhoneClock,
  switchUser,
  toggleConnection,
  toggleEvent,
} from './fault-steps';
import { injectRandomFaults } from './random-faults';
import {
  getUser,
  hasReplica,
  releaseHolds,
  waitUntilIdle,
  type Simulation,
} from './simulation';
import { moveRejectedAssessments, saveWork } from './work-steps';

type Step = (simulation: Simulation, phone: TestPhone) => void | Promise<void>;

const STEP_COUNT = 18;
const STEP_DURATION_MS = 2000;

const WEIGHTED_STEPS: { weight: number; value: Step }[] = [
  { weight: 42, value: saveWork },
  { weight: 8, value: toggleConnection },
  { weight: 8, value: disconnectPhones },
  { weight: 3, value: reconnectPhones },
  { weight: 5, value: requestSync },
  { weight: 6, value: restartApp },
  { weight: 6, value: setPhoneClock },
  { weight: 4, value: advanceTime },
  { weight: 4, value: toggleEvent },
  { weight: 4, value: moveRejectedAssessments },
  { weight: 3, value: switchUser },
  { weight: 4, value: reorderCommits },
  { weight: 3, value: sendLateDuplicates },
  { weight: 1, value: restartServer },
];

/** Runs random steps over a faulty network, describes each in `stepLog`, and then ends every fault. */
export async function runSteps(
  simulation: Simulation,
  stepLog: string[],
): Promise<void> {
  const { phones, server } = simulation;
  const { helpers } = simulation.random;
  injectRandomFaults(simulation);

  for (let index = 0; index < STEP_COUNT; index++) {
    const phone = helpers.arrayElement(phones);
    const runStep = hasReplica(phone)
      ? helpers.weightedArrayElement(WEIGHTED_STEPS)
      : requestSync;
    stepLog.push(
      `${runStep.name}: phone ${phones.indexOf(phone)}, ${getUser(simulation, phone).role}`,
    );
    server.clock.advanceTime(STEP_DURATION_MS);
    await runStep(simulation, phone);
    await waitUntilIdle(simulation);
  }

  phones.forEach(phone => phone.network.clearFaults());
  await Promise.all([
    releaseHolds(simulation),
    sendLateDuplicates(simulation),
    reconnectPhones(simulation),
  ]);
}
