import type { BrowserContext, Page } from '@playwright/test';
import {
  UPDATE_SETTINGS_EVENT,
  type DeviceSettings,
} from '../../../dev/preview/device/device-settings';
import { TEST_LOGIN_PASSWORD } from '../../../dev/test-logins';
import { getTextbox, pressButton } from './steps';

/** The status bar and home indicator of a 390 × 844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface Phone {
  page: Page;
  /** Submits the sign-in form and does not wait for the result. */
  signIn: (email: string, password?: string) => Promise<void>;
  /** Settings survive a reload. Passing `isMapAvailable` reloads the page. */
  setDeviceSettings: (settings: Partial<DeviceSettings>) => Promise<void>;
}

export async function createPhone(
  context: BrowserContext,
  previewUrl: string,
): Promise<Phone> {
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: SAFE_AREA_INSETS,
  });
  await page.goto(previewUrl);

  return {
    page,
    async signIn(email, password = TEST_LOGIN_PASSWORD) {
      await getTextbox(page, 'Email').fill(email);
      await getTextbox(page, 'Password').fill(password);
      await pressButton(page, 'Sign in');
    },
    async setDeviceSettings(settings) {
      await page.evaluate(
        ({ type, detail }) =>
          window.dispatchEvent(new CustomEvent(type, { detail })),
        { type: UPDATE_SETTINGS_EVENT, detail: settings },
      );
      if (settings.isMapAvailable !== undefined) {
        await page.reload();
      }
    },
  };
}
