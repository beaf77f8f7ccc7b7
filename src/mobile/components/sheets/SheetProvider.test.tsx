import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../locales/i18n';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';
import { useSheetState } from './useSheetState';

function ScreenWithSheet(): ReactNode {
  const sheet = useSheetState();
  return (
    <>
      <Button label="Open" onPress={sheet.openSheet} />
      <Sheet state={sheet} title="Options">
        <Button label="Close" onPress={sheet.closeSheet} />
      </Sheet>
    </>
  );
}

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
