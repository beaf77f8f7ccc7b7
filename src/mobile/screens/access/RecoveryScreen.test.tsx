import { act, screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../../../tests/support/device/fake-device';
import {
  fillRapidAssessment,
  pressElement,
  renderAssetDetail,
} from '../../../../tests/support/phone/app-steps';

function FailingMapView(): never {
  throw new Error('injected render error');
}

/** Queues an assessment, and then opens a map that throws. */
async function causeRenderError(): Promise<FakeDevice> {
  const device = await renderAssetDetail();
  await fillRapidAssessment();
  await pressElement('button', 'Save assessment');
  await screen.findByText('Waiting to send');
  await pressElement('button', 'Back');

  // React reports every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  device.MapView = FailingMapView;
  await pressElement('tab', 'Map');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  consoleSpy.mockRestore();
  return device;
}

it('restarts the app with its queue after a render error', async () => {
  await causeRenderError();

  await pressElement('button', 'Restart Standfast');
  await pressElement('tab', /Profile/);

  expect(await screen.findByText('Waiting to send (1)')).toBeOnTheScreen();
});

it('keeps syncing while it is shown', async () => {
  const { connectivity, network } = await causeRenderError();
  const requestCount = network.requestLog.length;

  connectivity.setConnected(false);
  connectivity.setConnected(true);
  await act(network.waitUntilIdle);

  expect(network.requestLog.length).toBeGreaterThan(requestCount);
});
