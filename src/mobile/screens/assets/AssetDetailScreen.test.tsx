import type { Assessment, Photo } from '@standfast/domain';
import { screen } from '@testing-library/react-native';
import {
  openAsset,
  pressElement,
  renderApp,
  renderAssetDetail,
} from '../../../../tests/support/phone/app-steps';
import {
  createAssessmentRecord,
  createAssetRecord,
  createEventRecord,
} from '../../../../tests/support/phone/replica-records';

const ASSESSMENT_BUTTONS = ['Rapid assessment', 'Detailed assessment'];
const ROLE_DEPENDENT_BUTTONS = [...ASSESSMENT_BUTTONS, 'More actions'];

it.each([
  ['assessor', ASSESSMENT_BUTTONS],
  ['coordinator', [...ASSESSMENT_BUTTONS, 'More actions']],
  ['admin', ['More actions']],
] as const)('offers the %s %j', async (role, expectedButtons) => {
  const asset = createAssetRecord();
  await renderApp({ user: { role }, changes: { assets: [asset] } });

  await openAsset(asset.name);

  expect(
    ROLE_DEPENDENT_BUTTONS.filter(name =>
      screen.queryByRole('button', { name }),
    ),
  ).toEqual(expectedButtons);
});

it('does not show as safe a green from before an active event', async () => {
  const event = createEventRecord({ startDate: '2025-03-01' });
  const asset = createAssetRecord({
    latestRating: 'green',
    ratedAt: '2025-02-01T00:00:00.000Z',
  });
  await renderApp({
    user: { role: 'assessor' },
    changes: { events: [event], assets: [asset] },
  });

  await openAsset(asset.name);

  expect(screen.getByText(`Not checked since ${event.name}`)).toBeOnTheScreen();
  expect(screen.queryByText('Safe to use')).not.toBeOnTheScreen();
});

it('disables both assessment buttons, with the reason, when the only event is closed', async () => {
  const asset = createAssetRecord();
  const event = createEventRecord({
    status: 'closed',
    endDate: '2025-03-09',
    closedAt: '2025-03-09T00:00:00.000Z',
  });
  await renderApp({
    user: { role: 'assessor' },
    changes: { events: [event], assets: [asset] },
  });

  await openAsset(asset.name);

  for (const name of ASSESSMENT_BUTTONS) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(
    screen.getByText('Assessments need an active event.'),
  ).toBeOnTheScreen();
});

/** Opens, as a coordinator, an asset that has a green assessment with a photo. */
async function openAssessedAsset(
  fields: Partial<Assessment> = {},
): Promise<void> {
  const event = createEventRecord();
  const asset = createAssetRecord();
  const assessment = createAssessmentRecord({
    assetId: asset.id,
    eventId: event.id,
    rating: 'green',
    ...fields,
  });
  const photo: Photo = {
    id: 'photo-1',
    changeSequence: 1,
    ownerType: 'assessment',
    ownerId: assessment.id,
    authorId: assessment.assessorId,
    width: 800,
    height: 600,
    lat: null,
    lng: null,
    takenAt: assessment.capturedAt,
    element: null,
    revision: null,
    taskUpdateId: null,
    authorContractorId: null,
  };
  await renderApp({
    user: {
      id: 'coordinator-1',
      role: 'coordinator',
      displayName: 'Dana Reid',
    },
    changes: {
      events: [event],
      assets: [asset],
      assessments: [assessment],
      photos: [photo],
    },
  });
  await openAsset(asset.name);
}

it("offers an assessment's photo to attach to a new task", async () => {
  await openAssessedAsset();

  await pressElement('button', 'New task');

  await screen.findByLabelText('Title');
  expect(screen.getByText('Assessment photos')).toBeOnTheScreen();
});

describe('a voided green assessment', () => {
  beforeEach(async () => {
    await openAssessedAsset({
      voidedAt: '2025-03-03T00:00:00.000Z',
      voidedBy: 'coordinator-1',
      voidReason: 'Wrong building',
    });
    await screen.findByText('Voided by Dana Reid: Wrong building');
  });

  it('opens without its rating banner', async () => {
    await pressElement('button', 'Voided');

    expect(
      await screen.findByRole('heading', { name: 'Voided' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Safe to use')).not.toBeOnTheScreen();
  });

  it('offers no photo to attach to a new task', async () => {
    await pressElement('button', 'New task');

    await screen.findByLabelText('Title');
    expect(screen.queryByText('Assessment photos')).not.toBeOnTheScreen();
  });
});

it('does not head a green asset that keeps restrictions "Safe to use"', async () => {
  await renderAssetDetail({ latestRating: 'green', restrictions: 'No entry' });

  expect(
    await screen.findByRole('heading', { name: 'Restrictions still apply' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Safe to use')).not.toBeOnTheScreen();
});
