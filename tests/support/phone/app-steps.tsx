import type { Asset, Changes, User } from '@standfast/domain';
import {
  act,
  configure,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { App } from '../../../src/mobile/App';
import { createFakeDevice, type FakeDevice } from '../device/fake-device';
import { FakeMapView } from '../device/FakeMapView';
import {
  createAssetRecord,
  createEventRecord,
  createUserRecord,
} from './replica-records';
import { prepareSignedInDevice } from './signed-in-device';

// The default of 1 s is shorter than a screen's first render on a slow machine.
configure({ asyncUtilTimeout: 20_000 });

const devices: FakeDevice[] = [];

// jest.setup.js has unmounted the app. Its last sync must finish before its database is deleted.
afterEach(async () => {
  for (const device of devices.splice(0)) {
    await device.network.waitUntilIdle();
    device.deleteData();
  }
});

interface SignIn {
  user: Partial<User>;
  /** The records that the user has downloaded. */
  changes: Partial<Changes>;
}

/** For Jest: mounts the real app on a device that cannot reach a server. */
export async function renderApp(signIn?: SignIn): Promise<FakeDevice> {
  const device = { ...createFakeDevice(), MapView: FakeMapView };
  devices.push(device);
  if (signIn) {
    await prepareSignedInDevice(
      device,
      createUserRecord(signIn.user),
      signIn.changes,
    );
  }
  render(<App services={device} />);
  await act(device.network.waitUntilIdle);
  return device;
}

export async function pressElement(
  role: 'button' | 'checkbox' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function openAsset(assetName: string): Promise<void> {
  await pressElement('tab', 'Assets');
  await pressElement('button', assetName);
  await screen.findByRole('heading', { name: assetName });
}

/** Mounts the app for an assessor during an active event, and opens the only asset. */
export async function renderAssetDetail(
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

/** Starts on Asset detail, and leaves the form open. */
export async function fillRapidAssessment(
  rating = 'Restricted use',
): Promise<void> {
  await pressElement('button', 'Rapid assessment');
  await pressElement('radio', rating);
  await pressElement('radio', '1 · Minor');
}
