import { randomUUID } from 'node:crypto';
import type { AssessmentAssignment } from '@standfast/domain';
import { screen } from '@testing-library/react-native';
import {
  openAsset,
  pressElement,
  renderApp,
} from '../../../../tests/support/phone/app-steps';
import {
  createAssetRecord,
  createEventRecord,
  createUserRecord,
} from '../../../../tests/support/phone/replica-records';

const USER = createUserRecord({ role: 'assessor' });
const OTHER_USER = createUserRecord({ displayName: 'Tom Walker' });
const ASSET = createAssetRecord();
/** The newest active event is selected by default. */
const SELECTED_EVENT = createEventRecord({
  name: 'Katherine flood',
  startDate: '2025-03-05',
});
const OTHER_EVENT = createEventRecord({
  name: 'Cyclone Marcus',
  startDate: '2025-03-01',
});

function createAssignment(
  fields: Pick<AssessmentAssignment, 'eventId'> & Partial<AssessmentAssignment>,
): AssessmentAssignment {
  return {
    id: randomUUID(),
    changeSequence: 1,
    assetId: ASSET.id,
    assessorId: USER.id,
    assignedBy: randomUUID(),
    assignedAt: '2025-03-06T00:00:00.000Z',
    ...fields,
  };
}

it.each([
  {
    title: "the event of the user's assignment",
    assignments: [createAssignment({ eventId: OTHER_EVENT.id })],
    expectedEvent: OTHER_EVENT,
  },
  {
    title: "the selected event when the assignment is another user's",
    assignments: [
      createAssignment({ eventId: OTHER_EVENT.id, assessorId: OTHER_USER.id }),
    ],
    expectedEvent: SELECTED_EVENT,
  },
  {
    title: 'the selected event when the user has an assignment in each',
    assignments: [
      createAssignment({
        eventId: SELECTED_EVENT.id,
        assignedAt: '2025-03-06T00:00:00.000Z',
      }),
      createAssignment({
        eventId: OTHER_EVENT.id,
        assignedAt: '2025-03-07T00:00:00.000Z',
      }),
    ],
    expectedEvent: SELECTED_EVENT,
  },
])('uses $title', async ({ assignments, expectedEvent }) => {
  await renderApp({
    user: USER,
    changes: {
      users: [OTHER_USER],
      events: [SELECTED_EVENT, OTHER_EVENT],
      assets: [ASSET],
      assessmentAssignments: assignments,
    },
  });
  await openAsset(ASSET.name);
  await screen.findByText(/^Assigned to (you|Tom Walker)$/);

  await pressElement('button', 'Rapid assessment');

  expect(
    await screen.findByRole('button', { name: /^Event:/ }),
  ).toHaveAccessibleName(`Event: ${expectedEvent.name}`);
});
