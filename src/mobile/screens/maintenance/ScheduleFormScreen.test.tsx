import { randomUUID } from 'node:crypto';
import type { MaintenanceSchedule, Role } from '@standfast/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  openAsset,
  pressElement,
  renderApp,
} from '../../../../tests/support/phone/app-steps';
import { createAssetRecord } from '../../../../tests/support/phone/replica-records';

const ASSET = createAssetRecord();
const SCHEDULE: MaintenanceSchedule = {
  id: randomUUID(),
  changeSequence: 1,
  assetId: ASSET.id,
  title: 'Clear gutters',
  intervalMonths: 6,
  nextDue: '2095-02-28',
  anchorDay: 31,
  contractorId: null,
  active: true,
};

async function openAssetAs(role: Role): Promise<void> {
  await renderApp({
    user: { role },
    changes: { assets: [ASSET], maintenanceSchedules: [SCHEDULE] },
  });
  await openAsset(ASSET.name);
  await screen.findByText('Every 6 months · No contractor');
}

describe('the schedule form', () => {
  beforeEach(async () => {
    await openAssetAs('admin');
    await pressElement('button', /Clear gutters/);
  });

  it("previews the due dates from the schedule's anchor day", async () => {
    const dates = await screen.findAllByRole('listitem');

    expect(dates.map(date => date.props['aria-label'])).toEqual([
      '28 Feb 2095',
      '31 Aug 2095',
      '29 Feb 2096',
    ]);
  });

  it.each([
    ['6', '61', 'Enter a whole number from 1 to 60.'],
    ['28/02/2095', '30/02/2095', 'Enter a real date, like 31/08/2027.'],
  ])(
    'rejects a change from "%s" to "%s" with "%s"',
    async (storedText, invalidText, expectedMessage) => {
      fireEvent.changeText(
        await screen.findByDisplayValue(storedText),
        invalidText,
      );

      await pressElement('button', 'Save changes');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('keeps invalid text in its field', async () => {
    fireEvent.changeText(await screen.findByDisplayValue('6'), '61');

    await pressElement('button', 'Save changes');

    await screen.findByRole('alert');
    expect(screen.getByDisplayValue('61')).toBeOnTheScreen();
  });

  it('keeps its input when the server is unreachable', async () => {
    await pressElement('radio', 'Yearly');

    await pressElement('button', 'Save changes');

    await screen.findByText('Not saved');
    expect(screen.getByDisplayValue('12')).toBeOnTheScreen();
  });

  it('announces a failed save to screen readers', async () => {
    const announceText = jest
      .mocked(AccessibilityInfo.announceForAccessibility)
      .mockClear();
    await pressElement('radio', 'Yearly');

    await pressElement('button', 'Save changes');

    await screen.findByText('Not saved');
    expect(announceText).toHaveBeenCalledWith(
      'Not saved\nCan’t reach the server. Check your signal and try again.',
    );
  });
});

it.each(['coordinator', 'assessor'] as const)(
  'shows the %s a schedule with no way to open the form',
  async role => {
    await openAssetAs(role);

    expect(await screen.findByText('Next due 28 Feb 2095')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Clear gutters|New schedule/ }),
    ).toBeNull();
  },
);
