import { screen } from '@testing-library/react-native';
import {
  pressElement,
  renderApp,
} from '../../../../tests/support/phone/app-steps';

it('on iOS, takes its value from a sheet', async () => {
  await renderApp({ user: { role: 'coordinator' }, changes: {} });
  await pressElement('tab', 'Assets');
  await pressElement('button', 'Add asset');

  await pressElement('button', 'Category: Choose…');
  await pressElement('radio', 'School');

  expect(
    await screen.findByRole('button', { name: 'Category: School' }),
  ).toBeOnTheScreen();
});
