import type { Asset } from '@standfast/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../tests/support/device/fake-device';
import { TEST_GPS_FIX } from '../../../../tests/support/device/fake-geolocation';
import {
  openAsset,
  pressElement,
  renderApp,
} from '../../../../tests/support/phone/app-steps';
import {
  createAssetRecord,
  createEventRecord,
} from '../../../../tests/support/phone/replica-records';

const POSITION_ERROR = 'A location is needed. Use GPS or place the pin.';

async function openAssetDetail(
  assetFields: Partial<Asset> = {},
): Promise<FakeDevice> {
  const asset = createAssetRecord(assetFields);
  const device = await renderApp({
    user: { role: 'assessor' },
    changes: { events: [createEventRecord()], assets: [asset] },
  });
  await openAsset(asset.name);
  return device;
}

async function fillForm(rating = 'Restricted use'): Promise<void> {
  await pressElement('button', 'Rapid assessment');
  await pressElement('radio', rating);
  await pressElement('radio', '1 · Minor');
}

async function expectQueuedAssessment(): Promise<void> {
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
}

it('requires a rating and a damage level', async () => {
  await openAssetDetail();
  await pressElement('button', 'Rapid assessment');

  await pressElement('button', 'Save assessment');

  expect(await screen.findByText('Choose a rating.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a damage level.')).toBeOnTheScreen();
});

it('requires a pin placed by hand when GPS is denied', async () => {
  const { geolocation } = await openAssetDetail();
  geolocation.result = { status: 'denied' };
  await fillForm();

  await pressElement('button', 'Save assessment');
  expect(await screen.findByText(POSITION_ERROR)).toBeOnTheScreen();

  await pressElement('button', 'Place pin');
  fireEvent.press(await screen.findByLabelText('Map for placing the pin'), {
    lat: -12.3835,
    lng: 130.8525,
  });
  await pressElement('button', 'Use this location');
  expect(await screen.findByText('-12.38350, 130.85250')).toBeOnTheScreen();

  await pressElement('button', 'Save assessment');
  await expectQueuedAssessment();
});

it('warns about an accuracy worse than 100 m, and allows saving', async () => {
  const { geolocation } = await openAssetDetail();
  geolocation.result = {
    status: 'located',
    fix: { ...TEST_GPS_FIX, accuracyMetres: 150 },
  };

  await fillForm();
  expect(
    await screen.findByText('Weak GPS: could be out by 150 m.'),
  ).toBeOnTheScreen();

  await pressElement('button', 'Save assessment');
  await expectQueuedAssessment();
});

it('offers the gallery when the camera is denied', async () => {
  const { imagePicker } = await openAssetDetail();
  imagePicker.cameraResult = { status: 'denied' };
  await pressElement('button', 'Rapid assessment');

  await pressElement('button', 'Camera');
  expect(
    await screen.findByText(/Choose photos from the gallery instead/),
  ).toBeOnTheScreen();

  await pressElement('button', 'Gallery');
  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});

it('saves a safer rating only after confirmation', async () => {
  await openAssetDetail({ latestRating: 'red' });
  await fillForm('Safe to use');

  await pressElement('button', 'Save assessment');
  expect(await screen.findByText('Give it a safer rating?')).toBeOnTheScreen();

  await pressElement('button', 'Change to Safe to use');
  await expectQueuedAssessment();
});
