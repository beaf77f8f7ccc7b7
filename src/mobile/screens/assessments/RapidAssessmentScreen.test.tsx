import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { TEST_GPS_FIX } from '../../../../tests/support/device/fake-geolocation';
import {
  fillRapidAssessment,
  pressElement,
  renderAssetDetail,
} from '../../../../tests/support/phone/app-steps';
import type { LocationResult } from '../../device/geolocation';
import type { ImagePickerResult } from '../../device/images';

async function placePin(): Promise<void> {
  await pressElement('button', 'Place pin');
  fireEvent.press(await screen.findByLabelText('Map for placing the pin'), {
    lat: -12.3835,
    lng: 130.8525,
  });
  await pressElement('button', 'Use this location');
  await screen.findByText('-12.38350, 130.85250');
}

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

describe('when GPS is denied', () => {
  beforeEach(async () => {
    const { geolocation } = await renderAssetDetail();
    geolocation.result = { status: 'denied' };
    await fillRapidAssessment();
  });

  it('requires a position', async () => {
    await pressElement('button', 'Save assessment');

    expect(
      await screen.findByText(
        'A location is needed. Use GPS or place the pin.',
      ),
    ).toBeOnTheScreen();
  });

  it('saves with a pin placed by hand', async () => {
    await placePin();

    await pressElement('button', 'Save assessment');

    await expectQueuedAssessment();
  });
});

describe('with a GPS accuracy worse than 100 m', () => {
  beforeEach(async () => {
    const { geolocation } = await renderAssetDetail();
    geolocation.result = {
      status: 'located',
      fix: { ...TEST_GPS_FIX, accuracyMetres: 150 },
    };
    await fillRapidAssessment();
  });

  it('shows a warning', async () => {
    expect(
      await screen.findByText('Weak GPS: could be out by 150 m.'),
    ).toBeOnTheScreen();
  });

  it('allows saving', async () => {
    await pressElement('button', 'Save assessment');

    await expectQueuedAssessment();
  });
});

it('keeps later edits when a GPS fix arrives for a form that was closed', async () => {
  const { geolocation } = await renderAssetDetail();
  let resolveFix: (result: LocationResult) => void;
  const pendingFix = new Promise<LocationResult>(resolve => {
    resolveFix = resolve;
  });
  geolocation.requestFix = () => pendingFix;
  await fillRapidAssessment();
  await pressElement('button', 'Close');
  await pressElement('button', /^Continue rapid/);
  await placePin();
  await userEvent.paste(screen.getByLabelText('Note'), 'Wall cracked.');

  await act(async () => resolveFix({ status: 'located', fix: TEST_GPS_FIX }));

  await pressElement('button', 'Close');
  await pressElement('button', /^Continue rapid/);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Wall cracked.',
  );
});

it('stays open until a photo has been added', async () => {
  const { imagePicker } = await renderAssetDetail();
  const images = [await imagePicker.createImage()];
  let resolveSelection: (result: ImagePickerResult) => void;
  imagePicker.pickFromGallery = () =>
    new Promise(resolve => {
      resolveSelection = resolve;
    });
  await pressElement('button', 'Rapid assessment');
  await pressElement('button', 'Gallery');

  await pressElement('button', 'Close');
  await act(async () => resolveSelection({ status: 'picked', images }));

  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});

describe('when the camera is denied', () => {
  beforeEach(async () => {
    const { imagePicker } = await renderAssetDetail();
    imagePicker.cameraResult = { status: 'denied' };
    await pressElement('button', 'Rapid assessment');
    await pressElement('button', 'Camera');
    await screen.findByText('Camera access is off');
  });

  it('suggests the gallery', () => {
    expect(
      screen.getByText(/Choose photos from the gallery instead/),
    ).toBeOnTheScreen();
  });

  it('adds a photo from the gallery', async () => {
    await pressElement('button', 'Gallery');

    expect(
      await screen.findByRole('button', { name: 'Photo 1 of 1' }),
    ).toBeOnTheScreen();
  });
});

describe('a green rating of a red asset', () => {
  beforeEach(async () => {
    await renderAssetDetail({ latestRating: 'red' });
    await fillRapidAssessment('Safe to use');
    await pressElement('button', 'Save assessment');
  });

  it('needs confirmation', async () => {
    expect(
      await screen.findByText('Give it a safer rating?'),
    ).toBeOnTheScreen();
  });

  it('is saved after confirmation', async () => {
    await pressElement('button', 'Change to Safe to use');

    await expectQueuedAssessment();
  });
});
