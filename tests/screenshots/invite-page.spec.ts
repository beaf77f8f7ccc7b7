import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import { getHeading } from '../support/browser/steps';

test('the page that an invite link opens', async ({ server, openPhone }) => {
  const { page } = await openPhone();
  await page.goto(`${server.url}/invite#ABCD-EFGH-JKMN`);
  await expect(getHeading(page, 'You’re invited')).toBeVisible();
  await captureScreen(page, 'invite-page');

  await page.goto(`${server.url}/invite#ABCD`);
  await expect(getHeading(page, 'This link is incomplete')).toBeVisible();
  await captureScreen(page, 'invite-page-incomplete');
});
