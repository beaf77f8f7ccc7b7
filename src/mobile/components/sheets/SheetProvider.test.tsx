import { render, screen, userEvent } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScreenWithSheet } from '../../../../tests/support/phone/ScreenWithSheet';
import { createI18n } from '../../locales/i18n';
import { SheetProvider } from './SheetProvider';

beforeEach(async () => {
  render(
    <I18nextProvider i18n={createI18n()}>
      <SheetProvider>
        <ScreenWithSheet />
      </SheetProvider>
    </I18nextProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByRole('heading', { name: 'Options' });
});

it('hides the screen from screen readers while a sheet is open', () => {
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('exposes the screen again when the sheet closes', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
});
