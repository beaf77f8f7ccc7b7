import { describe, expect } from 'vitest';
import { updateUser } from '../../src/backend/models/user.model';
import { allocateTasks } from '../../src/mobile/services/tasks/bulk-allocation';
import { backUpDatabase } from '../support/database/backup';
import { dropRequest } from '../support/device/network-faults';
import { it } from '../support/fixtures/task-sync-fixtures';
import { performTaskAction } from '../support/phone/task-steps';
import { insertTask } from '../support/records/core-records';
import {
  getServerRating,
  listServerAssessments,
  listServerPhotos,
} from '../support/records/server-queries';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/time';

describe('after a restore from a backup, a phone', () => {
  it('sends again only the work that the backup lacks', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const earlier = await saveAssessment({ photoCount: 1 });
    const restoreBackup = await backUpDatabase(database);
    const later = await saveAssessment({ photoCount: 1 });
    await restoreBackup();

    await phone.syncFully();

    expect(await listServerAssessments(database)).toMatchObject([
      { id: earlier.id },
      { id: later.id },
    ]);
    expect(await listServerPhotos(database)).toMatchObject([
      { ownerId: earlier.id },
      { ownerId: later.id },
    ]);
    expect(phone.network.countRequests('POST /photos')).toBe(3);
  });

  it('shows its lost red rating until it is sent again', async ({
    phone,
    saveAssessment,
    database,
    asset,
  }) => {
    await saveAssessment({ rating: 'green' });
    const restoreBackup = await backUpDatabase(database);
    await saveAssessment({ rating: 'red' });
    await restoreBackup();
    phone.network.injectFault(dropRequest, { route: 'POST /assessments' });

    await phone.syncFully();

    expect(await getServerRating(database, asset.id)).toBe('green');
    expect(await phone.getRating(asset.id)).toBe('red');
  });

  it('sends a waiting photo that was rejected while its assessment was missing', async ({
    phone,
    saveAssessment,
    database,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const upload = phone.network.holdNextRequest('POST /photos');
    await saveAssessment({ photoCount: 1 });
    await restoreBackup();
    upload.release();
    await phone.network.waitUntilIdle();
    expect(await phone.listQueue()).toMatchObject([{ errorCode: 'not_found' }]);

    await phone.syncFully();

    expect(await listServerPhotos(database)).toHaveLength(1);
  });

  it('sends its work although it was offline for over 7 days', async ({
    phone,
    saveAssessment,
    database,
    server,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const { id } = await saveAssessment({ photoCount: 1 });
    phone.disconnect();
    await restoreBackup();
    server.clock.advanceTime(10 * DAY_MS);
    await phone.restartApp();

    await phone.reconnect();

    expect(await listServerPhotos(database)).toMatchObject([{ ownerId: id }]);
  });

  it('sends its work although the restore interrupted a full download', async ({
    phone,
    saveAssessment,
    database,
    assessor,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const { id } = await saveAssessment();
    await updateUser(database, assessor.user.id, { role: 'coordinator' });
    phone.network.injectFault(dropRequest, {
      route: 'GET /sync/changes',
      skipCount: 1,
      count: 1,
    });
    await phone.syncFully();
    await restoreBackup();

    await phone.syncFully();

    expect(await listServerAssessments(database)).toMatchObject([{ id }]);
  });

  it('repeats a bulk allocation', async ({
    openPhone,
    coordinator,
    lead,
    database,
  }) => {
    const task = await insertTask(database);
    const phone = await openPhone(coordinator.user);
    const restoreBackup = await backUpDatabase(database);
    await allocateTasks(phone.session, {
      tasks: [task],
      contractorId: lead.contractorId,
    });
    await phone.syncFully();

    await restoreBackup();
    await phone.syncFully();

    const { body } = await coordinator.get(`/tasks/${task.id}`);
    expect(body.status).toBe('allocated');
  });

  it('repeats a task’s transitions in order', async ({
    phones: { leadPhone, taskId },
    database,
    listServerUpdates,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    await performTaskAction(leadPhone, taskId, 'accept');
    await performTaskAction(leadPhone, taskId, 'start');
    await restoreBackup();

    await leadPhone.syncFully();

    expect(await listServerUpdates()).toMatchObject([
      { kind: 'statusChange', toStatus: 'accepted' },
      { kind: 'statusChange', toStatus: 'inProgress' },
    ]);
  });
});

describe('a green that is sent again does not replace a later red', () => {
  it('when the phone’s clock was corrected after the first send', async ({
    phone,
    saveAssessment,
    postAssessment,
    database,
    server,
    asset,
  }) => {
    phone.device.clock.offsetMs = 3 * HOUR_MS;
    await phone.syncFully();
    const capturedAt = new Date(Date.now() + 2 * MINUTE_MS).toISOString();
    await postAssessment({ rating: 'red', capturedAt }).expect(201);
    const restoreBackup = await backUpDatabase(database);
    await saveAssessment({ rating: 'green' });
    phone.device.clock.offsetMs = 0;
    server.clock.advanceTime(DAY_MS);
    await restoreBackup();

    await phone.syncFully();

    expect(await listServerAssessments(database)).toHaveLength(2);
    expect(await getServerRating(database, asset.id)).toBe('red');
  });

  it('when its time was uncertain at the first send', async ({
    phone,
    saveAssessment,
    postAssessment,
    database,
    server,
    asset,
  }) => {
    phone.disconnect();
    phone.device.clock.offsetMs = 3 * HOUR_MS;
    await saveAssessment({ rating: 'green' });
    phone.device.clock.offsetMs = 0;
    await postAssessment({ rating: 'red' }).expect(201);
    const restoreBackup = await backUpDatabase(database);
    await phone.reconnect();
    server.clock.advanceTime(DAY_MS);
    await restoreBackup();

    await phone.syncFully();

    expect(await listServerAssessments(database)).toHaveLength(2);
    expect(await getServerRating(database, asset.id)).toBe('red');
  });
});
