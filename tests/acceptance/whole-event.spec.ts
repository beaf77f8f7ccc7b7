import type { Page } from '@playwright/test';
import { inviteAdmin } from '../../src/backend/services/invite.service';
import {
  fillRapidAssessment,
  saveAssessment,
} from '../support/browser/assessment-steps';
import { openAsset } from '../support/browser/asset-steps';
import { expect, test } from '../support/browser/fixtures';
import {
  acceptInvite,
  fillUserForm,
  readInviteCode,
} from '../support/browser/people-steps';
import {
  addPhoto,
  chooseOption,
  getButton,
  getHeading,
  getTextbox,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/browser/steps';
import { getStatusStep } from '../support/browser/task-steps';

const ASSET_ROW = /^Malak Clinic/;
const TASK_CARD = /Make safe: Malak Clinic/;

/** Starts on the user form, and returns the invite code. */
async function submitInvite(page: Page, displayName: string): Promise<string> {
  await fillUserForm(page, {
    displayName,
    email: `${displayName.replace(' ', '.')}@example.org`,
  });
  await pressButton(page, 'Create invite');
  const code = await readInviteCode(page);
  await pressButton(page, 'Close');
  return code;
}

test('five roles take an asset from assignment through red and repair to green, from an empty server', async ({
  server,
  openPhone,
}) => {
  test.slow();

  async function joinWithCode(code: string): Promise<Page> {
    const { page, setDeviceSettings } = await openPhone();
    // A notification banner would cover the header's buttons.
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await setDeviceSettings({ isNotificationGranted: false });
    await acceptInvite(page, code);
    return page;
  }

  const { code } = await inviteAdmin(
    server.dependencies.database,
    { email: 'alex.morgan@example.org', displayName: 'Alex Morgan' },
    new Date(),
  );
  const admin = await joinWithCode(code);
  await pressButton(admin, /^Invite a coordinator/);
  const coordinatorCode = await submitInvite(admin, 'Dana Reid');
  await pressButton(admin, /^Invite an assessor/);
  const assessorCode = await submitInvite(admin, 'Priya Nair');
  await pressButton(admin, /^Add a firm/);
  await getTextbox(admin, 'Firm name').fill('Top End Roofing');
  await pressButton(admin, 'Save firm');
  await pressButton(admin, 'Invite a lead');
  const leadCode = await submitInvite(admin, 'Lee Tran');
  await pressButton(admin, 'Invite staff');
  const workerCode = await submitInvite(admin, 'Sam Okafor');
  // In this order, each first download has the accounts that its user needs.
  const worker = await joinWithCode(workerCode);
  const lead = await joinWithCode(leadCode);
  const assessor = await joinWithCode(assessorCode);
  const coordinator = await joinWithCode(coordinatorCode);

  await test.step('the coordinator declares an event, adds an asset and assigns it', async () => {
    await pressButton(coordinator, /^Create the first event/);
    await getTextbox(coordinator, 'Name').fill('Cyclone Ilka');
    await chooseOption(coordinator, 'Cyclone');
    await getTextbox(coordinator, 'Area').fill('Darwin');
    await pressButton(coordinator, 'Create event');
    await openTab(coordinator, 'Assets');
    await pressButton(coordinator, 'Add asset');
    await getTextbox(coordinator, 'Name').fill('Malak Clinic');
    await coordinator
      .getByRole('combobox', { name: 'Category' })
      .selectOption('Clinic');
    await chooseOption(coordinator, 'Critical');
    await pressButton(coordinator, 'Use my location');
    await expect(getButton(coordinator, /^Location.*-12\./)).toBeVisible();
    await pressButton(coordinator, 'Save asset');
    await pressButton(coordinator, /^Assign an assessor/);
    await chooseOption(coordinator, /^Priya Nair/);
    await expect(
      getButton(coordinator, /^Assigned to Priya Nair/),
    ).toBeVisible();
    await pressButton(coordinator, 'Back');
    await openTab(coordinator, 'Home');
  });

  await test.step('the assessor rates it red in 5 taps from Home', async () => {
    await pressButton(assessor, ASSET_ROW);
    await fillRapidAssessment(assessor, 'Unsafe', '3 · Severe');
    await saveAssessment(assessor);
    await pressButton(assessor, 'Back');
    await expect(getHeading(assessor, 'Nothing assigned to you')).toBeVisible();
  });

  await test.step('the coordinator allocates the urgent task', async () => {
    await pressButton(coordinator, /^1 urgent task to allocate/);
    await pressButton(coordinator, 'Allocate');
    await pressSheetButton(coordinator, /^Top End Roofing/);
    await pressButton(coordinator, 'Back');
  });

  await test.step('the lead accepts it in 2 taps, and assigns it', async () => {
    await pressButton(lead, TASK_CARD);
    await pressButton(lead, 'Accept');
    await pressButton(lead, 'Assign to staff');
    await chooseOption(lead, /^Sam Okafor/);
  });

  await test.step('the worker starts and completes it in 4 taps plus the camera', async () => {
    await pressButton(worker, TASK_CARD);
    await pressButton(worker, 'Start work');
    await pressButton(worker, 'Mark complete');
    await addPhoto(worker, 'Camera');
    await expect(getButton(worker, 'Photo 1 of 1')).toBeVisible();
    await pressButton(worker, 'Mark complete');
    await expect(getStatusStep(worker, 'Completed')).toBeVisible();
  });

  await test.step('verification leaves it red, and ready to reassess', async () => {
    await pressButton(coordinator, /^1 repair to verify/);
    await pressButton(coordinator, 'Verify');
    await expect(getStatusStep(coordinator, 'Verified')).toBeVisible();
    await pressButton(coordinator, 'Back');
    await pressButton(coordinator, /^Ready to reassess/);
    await expect(getButton(coordinator, /^Malak Clinic.*Unsafe/)).toBeVisible();
    await pressButton(coordinator, 'Assign to Priya Nair');
  });

  await test.step('a green rating returns it to service', async () => {
    await pressButton(assessor, ASSET_ROW);
    await fillRapidAssessment(assessor, 'Safe to use', '0 · None');
    await expect(getButton(assessor, 'Move pin')).toBeVisible();
    await pressButton(assessor, 'Save assessment');
    await pressSheetButton(assessor, /^Change to/);
    await expect(getVisibleText(assessor, 'Returned to service')).toBeVisible();

    await coordinator.reload();
    await openAsset(coordinator, 'Malak Clinic');
    await expect(
      getVisibleText(coordinator, 'Returned to service'),
    ).toBeVisible();
    await expect(getButton(coordinator, /Work verified/)).toBeVisible();
  });
});
