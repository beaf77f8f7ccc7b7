import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { pressElement, renderApp } from '../../tests/support/phone/app-steps';

// Jest resolves the iOS module, which ignores its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const ASSESSOR_SIGN_IN = { user: { role: 'assessor' }, changes: {} } as const;

describe('the Android back button', () => {
  let platform: jest.ReplaceProperty<string>;

  async function pressBackButton(): Promise<void> {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  }

  beforeEach(async () => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp(ASSESSOR_SIGN_IN);
    await pressElement('tab', 'Profile');
  });

  afterEach(() => {
    platform.restore();
  });

  it('does not leave a screen that has an open sheet', async () => {
    await pressElement('button', 'Sign out');
    await screen.findByText('Sign out?');

    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  it('leaves the screen once it has closed the sheet', async () => {
    await pressElement('button', 'Sign out');
    await screen.findByText('Sign out?');
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('closes an unchanged form', async () => {
    await pressElement('button', 'Name and phone');
    await screen.findByLabelText('Name');

    await pressBackButton();

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  it('asks before closing a changed form', async () => {
    await pressElement('button', 'Name and phone');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Alex Tran');

    await pressBackButton();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('syncs on return to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { network } = await renderApp(ASSESSOR_SIGN_IN);
  await screen.findByRole('tab', { name: 'Home' });
  const initialRequestCount = network.requestLog.length;

  await act(async () => {
    for (const [, listener] of addEventListener.mock.calls) {
      listener('active');
    }
    await network.waitUntilIdle();
  });

  // One token refresh for the sync, and one for the push socket.
  expect(network.requestLog).toHaveLength(initialRequestCount + 2);
});

it('opens the invite form when an invite link launches the app', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValueOnce('standfast://invite/ABCD-2345-WXYZ');

  await renderApp();

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(
    'ABCD-2345-WXYZ',
  );
});
