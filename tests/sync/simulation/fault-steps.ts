import { isContractorRole, type User } from '@standfast/domain';
import { sql } from 'kysely';
import {
  closeEvent,
  getEvent,
  reopenEvent,
} from '../../../src/backend/services/event.service';
import { listTaskConflicts } from '../../../src/mobile/database/task-conflicts';
import {
  holdCommits,
  listBlockedConnections,
  runUntilBlocked,
} from '../../support/database/locks';
import type { TestPhone } from '../../support/phone/test-phone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../support/time';
import {
  getUser,
  hasReplica,
  releaseHolds,
  waitUntilIdle,
  type Simulation,
} from './simulation';
import { saveAssessment, saveWork } from './work-steps';

const CLOCK_OFFSETS_MS = [
  0,
  3 * HOUR_MS,
  -3 * HOUR_MS,
  9 * DAY_MS,
  -400 * DAY_MS,
];
/** All but the first outlast an access token. */
const TIME_STEPS_MS = [MINUTE_MS, 20 * MINUTE_MS, DAY_MS, 8 * DAY_MS];

export function toggleConnection(
  _simulation: Simulation,
  { device }: TestPhone,
): void {
  device.connectivity.setConnected(!device.connectivity.isConnected);
}

export function disconnectPhones({ phones }: Simulation): void {
  phones.forEach(phone => phone.disconnect());
}

export async function reconnectPhones({ phones }: Simulation): Promise<void> {
  await Promise.all(phones.map(phone => phone.reconnect()));
}

export function requestSync(
  _simulation: Simulation,
  { session }: TestPhone,
): void {
  // Not awaited, because the network can hold the run.
  void session.syncEngine.forceSync();
}

export function setPhoneClock(
  { random }: Simulation,
  { device }: TestPhone,
): void {
  device.clock.offsetMs = random.helpers.arrayElement(CLOCK_OFFSETS_MS);
}

export async function advanceTime(simulation: Simulation): Promise<void> {
  const { server, random } = simulation;
  await releaseHolds(simulation);
  server.clock.advanceTime(random.helpers.arrayElement(TIME_STEPS_MS));
}

export async function sendLateDuplicates({
  lateDuplicates,
}: Simulation): Promise<void> {
  await Promise.all(lateDuplicates.splice(0).map(sendRequest => sendRequest()));
}

export function restartApp(
  _simulation: Simulation,
  phone: TestPhone,
): Promise<void> {
  return phone.restartApp();
}

export async function recordConflictNotices(
  simulation: Simulation,
  { session }: TestPhone,
): Promise<void> {
  for (const task of await listTaskConflicts(session.database)) {
    simulation.conflictNotices.add(`${session.userId} ${task.id}`);
  }
}

/** Signs out with the connection as it is, so the previous user can leave unsent work. */
export async function replaceUser(
  simulation: Simulation,
  phone: TestPhone,
  user: User,
): Promise<void> {
  await recordConflictNotices(simulation, phone);
  await phone.signOut();
  await phone.reconnect();
  await phone.signIn(user);
}

/** Alternates between the phone's usual user and a random one. */
export function switchUser(
  simulation: Simulation,
  phone: TestPhone,
): Promise<void> {
  const { users, phones, random } = simulation;
  const usualUser = users[phones.indexOf(phone)];
  const nextUser =
    usualUser && usualUser.id !== phone.session.userId
      ? usualUser
      : random.helpers.arrayElement(users);
  return replaceUser(simulation, phone, nextUser);
}

export async function toggleEvent({
  server: { dependencies },
  eventIds: [eventId],
}: Simulation): Promise<void> {
  const { status } = await getEvent(dependencies, eventId);
  await (status === 'active' ? closeEvent : reopenEvent)(dependencies, eventId);
}

/** One phone writes and pulls while another's earlier transaction has not yet committed. */
export async function reorderCommits(simulation: Simulation): Promise<void> {
  const { database } = simulation.server.dependencies;
  const { helpers } = simulation.random;
  const [slowPhone, fastPhone] = helpers.shuffle(
    simulation.phones.filter(
      phone =>
        hasReplica(phone) && !isContractorRole(getUser(simulation, phone).role),
    ),
  );
  if (!slowPhone || !fastPhone) {
    return;
  }
  // Writes to one asset would wait for each other.
  const [slowAssetId, fastAssetId] = helpers.shuffle(simulation.assetIds);
  await Promise.all([slowPhone.reconnect(), fastPhone.reconnect()]);

  const saves = await holdCommits(
    database,
    slowPhone.session.userId,
    async () => {
      const slowSave = await runUntilBlocked(
        database,
        saveAssessment(simulation, slowPhone, slowAssetId),
      );
      const blockedCount = (await listBlockedConnections(database)).length;
      const fastSave = await runUntilBlocked(
        database,
        saveAssessment(simulation, fastPhone, fastAssetId),
        blockedCount + 1,
      );
      return [slowSave.result, fastSave.result];
    },
  );
  await Promise.all(saves);
}

/** Stops the server between a phone's write and its commit, and starts it again. */
export async function restartServer(
  simulation: Simulation,
  phone: TestPhone,
): Promise<void> {
  const { server, phones } = simulation;
  const { database } = server.dependencies;
  await phone.reconnect();
  const { result } = await holdCommits(
    database,
    phone.session.userId,
    async () => {
      const save = await runUntilBlocked(
        database,
        saveWork(simulation, phone).then(phone.network.waitUntilIdle),
      );
      phones.forEach(({ network }) => network.setServerUrl(null));
      for (const pid of await listBlockedConnections(database)) {
        await sql`select pg_terminate_backend(${pid})`.execute(database);
      }
      return save;
    },
  );
  await result;
  await waitUntilIdle(simulation);

  await server.restart();
  phones.forEach(({ network }) => network.setServerUrl(server.url));
}
