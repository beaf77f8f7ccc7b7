import { screen } from '@testing-library/react-native';
import {
  openAsset,
  renderApp,
} from '../../../../tests/support/phone/app-steps';
import {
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
