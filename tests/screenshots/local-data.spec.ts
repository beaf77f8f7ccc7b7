import { captureScreen } from '../support/browser/capture-screen';
import { expect, test } from '../support/browser/fixtures';
import {
  getButton,
  getHeading,
  getVisibleText,
  openTab,
  pressButton,
  resumeApp,
} from '../support/browser/steps';
import { insertAsset, insertEvent } from '../support/records/core-records';

const READ_ERROR_TITLE = 'Can’t read this phone’s data';

/**
 * Runs in the page. Keeps a transaction open on the IndexedDB store of the preview's
 * SQLite files, which blocks the app's next write and every read queued behind it.
 */
function lockLocalDatabase(): void {
  const request = indexedDB.open('sqlite');
  request.onsuccess = () => {
    const store = request.result
      .transaction('files', 'readwrite')
      .objectStore('files');
    function extendTransaction(): void {
      store.count().onsuccess = extendTransaction;
    }
    extendTransaction();
  };
}

/** Runs in the page. Makes parsing fail for every stored record that contains `recordId`. */
function injectReadError(recordId: string): void {
  const parseJson = JSON.parse;
  JSON.parse = (text, reviver) => {
    if (String(text).includes(recordId)) {
      throw new SyntaxError('injected read error');
    }
    return parseJson(text, reviver);
  };
}

test('loading', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const asset = await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');
  const skeleton = page.getByRole('progressbar', { name: 'Loading…' });
  const assetRow = getButton(page, new RegExp(`^${asset.name}`));
  await openTab(page, 'Assets');
  await expect(assetRow).toBeVisible();

  await page.evaluate(lockLocalDatabase);
  await Promise.all([
    page.waitForResponse('**/sync/changes*'),
    resumeApp(page),
  ]);
  await assetRow.click();
  await expect(skeleton).toBeVisible();
  await captureScreen(page, 'loading-record');

  await pressButton(page, 'Back');
  await openTab(page, 'Tasks');
  await expect(skeleton).toBeVisible();
  await captureScreen(page, 'loading-list');

  await page.addInitScript(lockLocalDatabase);
  await page.goto('/');
  await expect(getVisibleText(page, 'Assess, repair and reopen')).toBeVisible();
  await captureScreen(page, 'loading-launch');
});

test('read errors', async ({ server, openPhoneAs }) => {
  await server.insertTestLogins();
  const event = await insertEvent(server.dependencies.database);
  const asset = await insertAsset(server.dependencies.database);
  const { page } = await openPhoneAs('coordinator');

  await page.evaluate(injectReadError, asset.id);
  await openTab(page, 'Assets');
  await expect(getHeading(page, READ_ERROR_TITLE)).toBeVisible();
  await captureScreen(page, 'read-error-list');

  await page.addInitScript(injectReadError, event.id);
  await page.goto('/');
  await expect(getHeading(page, READ_ERROR_TITLE)).toBeVisible();
  await captureScreen(page, 'read-error-launch');
});
