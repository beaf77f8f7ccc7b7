import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_GPS_FIX } from '../../../../tests/support/device/fake-geolocation';
import {
  fillRapidAssessment,
  pressElement,
  renderAssetDetail,
} from '../../../../tests/support/phone/app-steps';

const POSITION_ERROR = 'A location is needed. Use GPS or place the pin.';

async function expectQueuedAssessment(): Promise<void> {
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
}

it('requires a rating and a damage level', async () => {
  await renderAssetDetail();
  await pressElement('button', 'Rapid assessment');

  await pressElement('button', 'Save assessment');

  expect(await screen.findByText('Choose a rating.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a damage level.')).toBeOnTheScreen();
});

it('requires a pin placed by hand when GPS is denied', async () => {
  const { geolocation } = await renderAssetDetail();
  geolocation.result = { status: 'denied' };
  await fillRapidAssessment();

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
  const { geolocation } = await renderAssetDetail();
  geolocation.result = {
    status: 'located',
    fix: { ...TEST_GPS_FIX, accuracyMetres: 150 },
  };

  await fillRapidAssessment();
  expect(
    await screen.findByText('Weak GPS: could be out by 150 m.'),
  ).toBeOnTheScreen();

  await pressElement('button', 'Save assessment');
  await expectQueuedAssessment();
});

it('offers the gallery when the camera is denied', async () => {
  const { imagePicker } = await renderAssetDetail();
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
  await renderAssetDetail({ latestRating: 'red' });
  await fillRapidAssessment('Safe to use');

  await pressElement('button', 'Save assessment');
  expect(await screen.findByText('Give it a safer rating?')).toBeOnTheScreen();

  await pressElement('button', 'Change to Safe to use');
  await expectQueuedAssessment();
});
