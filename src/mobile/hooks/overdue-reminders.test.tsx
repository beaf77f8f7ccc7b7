import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import type { Task } from '@standfast/domain';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  pressElement,
  renderApp,
} from '../../../tests/support/phone/app-steps';
import { createAssetRecord } from '../../../tests/support/phone/replica-records';

const ASSET = createAssetRecord();
const OVERDUE_TASK: Task = {
  id: randomUUID(),
  changeSequence: 1,
  code: 'T-0001',
  assetId: ASSET.id,
  eventId: null,
  scheduleId: null,
  sourceAssessmentId: null,
  sourceActionIndex: null,
  title: 'Replace roof sheets',
  description: '',
  priority: 'normal',
  dueDate: '2025-03-09',
  attachedPhotoIds: [],
  status: 'draft',
  statusChangedAt: ASSET.updatedAt,
  revision: 0,
  contractorId: null,
  assigneeId: null,
  declineReason: null,
  createdBy: null,
  createdAt: ASSET.updatedAt,
  updatedAt: ASSET.updatedAt,
};

it('cancels the reminder of an update that finishes after signing out', async () => {
  const { systemNotifications, network } = await renderApp({
    user: { role: 'coordinator' },
    changes: { assets: [ASSET], tasks: [OVERDUE_TASK] },
  });
  const { scheduledById, scheduleNotification } = systemNotifications;
  await waitFor(() => expect(scheduledById.size).toBeGreaterThan(0));
  scheduledById.clear();
  const emitter = new EventEmitter();
  const scheduleSpy = jest
    .spyOn(systemNotifications, 'scheduleNotification')
    .mockImplementationOnce(async (...parameters) => {
      await once(emitter, 'signedOut');
      await scheduleNotification(...parameters);
    });
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    listener('background');
  }

  await pressElement('tab', 'Profile');
  await pressElement('button', 'Sign out');
  await screen.findByRole('button', { name: 'Stay signed in' });
  await userEvent.press(
    screen.getAllByRole('button', { name: 'Sign out' }).at(-1),
  );
  await screen.findByRole('button', { name: 'Sign in' });
  emitter.emit('signedOut');
  await act(network.waitUntilIdle);

  expect(scheduleSpy).toHaveBeenCalledTimes(1);
  expect(scheduledById.size).toBe(0);
});
