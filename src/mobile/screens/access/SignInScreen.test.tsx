import { screen, userEvent } from '@testing-library/react-native';
import {
  dropRequest,
  respondAsCaptivePortal,
  respondWithError,
} from '../../../../tests/support/device/network-faults';
import {
  pressElement,
  renderApp,
} from '../../../../tests/support/phone/app-steps';

const EMAIL = 'priya.nair@standfast.test';

async function submitCredentials(): Promise<void> {
  await userEvent.paste(await screen.findByLabelText('Email'), EMAIL);
  await userEvent.paste(screen.getByLabelText('Password'), 'a-long-password');
  await pressElement('button', 'Sign in');
}

it('shows an error for each empty field', async () => {
  await renderApp();

  await pressElement('button', 'Sign in');

  expect(await screen.findByText('Enter your email.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a password.')).toBeOnTheScreen();
});

it('sends no request while a field is empty', async () => {
  const { network } = await renderApp();

  await pressElement('button', 'Sign in');

  await screen.findByText('Enter your email.');
  expect(network.requestLog).toEqual([]);
});

it.each([
  ['no response', 'No connection', dropRequest],
  ['403 from a captive portal', 'No connection', respondAsCaptivePortal(403)],
  [
    'invalid_credentials',
    'That email or password isn’t right.',
    respondWithError(401, 'invalid_credentials'),
  ],
  [
    'account_disabled',
    'Your account is disabled',
    respondWithError(403, 'account_disabled'),
  ],
])('after %s, shows "%s"', async (_cause, expectedText, fault) => {
  const { network } = await renderApp();
  network.injectFault(fault);

  await submitCredentials();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the email after a failed sign-in', async () => {
  const { network } = await renderApp();
  network.injectFault(dropRequest);

  await submitCredentials();

  await screen.findByText('No connection');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});
