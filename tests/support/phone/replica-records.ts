import { randomUUID } from 'node:crypto';
import {
  changesSchema,
  COLLECTION_NAMES,
  type Assessment,
  type Asset,
  type ChangePage,
  type Changes,
  type DisasterEvent,
  type Territory,
  type User,
} from '@standfast/domain';
import { TEST_GPS_FIX } from '../device/fake-geolocation';
import { TEST_POSITION } from '../position';

const TIMESTAMP = '2025-03-02T00:00:00.000Z';

export const TEST_TERRITORY: Territory = {
  name: 'Northern Territory',
  timeZone: 'Australia/Darwin',
  utcOffsetMinutes: 570,
  bounds: { north: -10.9, south: -26, east: 138, west: 129 },
};

export function createUserRecord(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    changeSequence: 1,
    displayName: 'Priya Nair',
    email: 'priya.nair@standfast.test',
    phone: '',
    role: 'assessor',
    contractorId: null,
    active: true,
    hasJoined: true,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createEventRecord(
  overrides: Partial<DisasterEvent> = {},
): DisasterEvent {
  return {
    id: randomUUID(),
    changeSequence: 1,
    name: 'Cyclone Marcus',
    type: 'cyclone',
    startDate: '2025-03-01',
    endDate: null,
    areaName: 'Greater Darwin',
    areaCircle: null,
    status: 'active',
    closedAt: null,
    createdBy: randomUUID(),
    ...overrides,
  };
}

export function createAssetRecord(overrides: Partial<Asset> = {}): Asset {
  return {
    id: randomUUID(),
    changeSequence: 1,
    code: 'A-0001',
    externalId: null,
    name: 'Nightcliff Primary School',
    category: 'school',
    criticality: 'normal',
    addressText: '',
    ...TEST_POSITION,
    latestRating: null,
    ratedAt: overrides.latestRating ? TIMESTAMP : null,
    hazards: [],
    restrictions: '',
    archived: false,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createAssessmentRecord(
  fields: Pick<Assessment, 'assetId' | 'eventId'> & Partial<Assessment>,
): Assessment {
  return {
    id: randomUUID(),
    changeSequence: 1,
    type: 'rapid',
    assessorId: randomUUID(),
    rating: 'yellow',
    damageLevel: 2,
    hazards: [],
    restrictions: '',
    knownWarnings: null,
    note: '',
    ...TEST_GPS_FIX,
    capturedAt: TIMESTAMP,
    deviceCapturedAt: TIMESTAMP,
    isTimeUncertain: false,
    arrivedAfterClosing: false,
    syncedAt: TIMESTAMP,
    elements: [],
    estCost: null,
    recommendedActions: [],
    reviewedAt: null,
    voidedAt: null,
    voidedBy: null,
    voidReason: null,
    ...fields,
  };
}

/** The last page of a pull. */
export function createChangePage(changes: Partial<Changes>): ChangePage {
  const emptyChanges = changesSchema.parse(
    Object.fromEntries(COLLECTION_NAMES.map(name => [name, []])),
  );
  return {
    changes: { ...emptyChanges, ...changes },
    isSnapshot: false,
    territory: TEST_TERRITORY,
    nextCursor: randomUUID(),
    hasMore: false,
    remainingCount: 0,
  };
}
