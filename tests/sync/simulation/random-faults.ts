import { SimpleFaker } from '@faker-js/faker';
import {
  createHold,
  dropRequest,
  duplicateRequest,
  loseResponse,
  respondAsCaptivePortal,
  respondWithError,
  truncateRequest,
  type NetworkFault,
} from '../../support/device/network-faults';
import type { Simulation } from './simulation';

const forwardUnchanged: NetworkFault = (_config, forwardRequest) =>
  forwardRequest();

function listWeightedFaults(
  simulation: Simulation,
): { weight: number; value: NetworkFault }[] {
  function delayPhase(phase: 'request' | 'response'): NetworkFault {
    return (config, forwardRequest) => {
      const hold = createHold(phase);
      simulation.holds.push(hold);
      return hold.fault(config, forwardRequest);
    };
  }

  const duplicateLater: NetworkFault = (_config, forwardRequest) => {
    simulation.lateDuplicates.push(() => forwardRequest({ signal: undefined }));
    return forwardRequest();
  };

  return [
    { weight: 56, value: forwardUnchanged },
    { weight: 6, value: dropRequest },
    { weight: 8, value: loseResponse },
    { weight: 5, value: duplicateRequest },
    { weight: 4, value: duplicateLater },
    { weight: 5, value: truncateRequest },
    { weight: 3, value: delayPhase('request') },
    { weight: 5, value: delayPhase('response') },
    { weight: 2, value: respondAsCaptivePortal(200) },
    { weight: 2, value: respondAsCaptivePortal(403) },
    { weight: 2, value: respondWithError(500, 'internal_error') },
    { weight: 2, value: respondWithError(503, 'service_unavailable') },
  ];
}

/** Each phone has its own generator, so its faults do not depend on the timing of the others. */
export function injectRandomFaults(simulation: Simulation): void {
  const faults = listWeightedFaults(simulation);
  const uploadFaults = [...faults, { weight: 20, value: truncateRequest }];
  for (const { network } of simulation.phones) {
    const { helpers } = new SimpleFaker({
      seed: simulation.random.number.int(2 ** 31),
    });
    // A user repeats a failed sign-in until it succeeds.
    network.injectFault(forwardUnchanged, { route: 'POST /auth/login' });
    function pickFault(weightedFaults: typeof faults): NetworkFault {
      return (config, forwardRequest) =>
        helpers.weightedArrayElement(weightedFaults)(config, forwardRequest);
    }
    network.injectFault(pickFault(uploadFaults), { route: 'POST /photos' });
    network.injectFault(pickFault(faults));
  }
}
