import type { User } from '@standfast/domain';
import { it as apiIt } from '../api-fixtures';
import {
  createTestPhone,
  type AssessmentAnswers,
  type TestPhone,
} from './test-phone';

/** The API fixtures for Vitest, with phones that sync against the test server. */
export const it = apiIt
  /** Each call opens another phone, and signs `user` in unless it is null. */
  .extend('openPhone', ({ server }, { onCleanup }) => {
    const phones: TestPhone[] = [];
    onCleanup(async () => {
      await Promise.all(phones.map(phone => phone.close()));
    });
    return async (user: Pick<User, 'email'> | null) => {
      const phone = await createTestPhone(server);
      phones.push(phone);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    };
  })
  .extend('target', ({ asset, event }) => ({
    assetId: asset.id,
    eventId: event.id,
  }))
  /** The phone of `assessor`, which has downloaded `asset` and `event`. */
  .extend('phone', async ({ openPhone, assessor, target }) => {
    const phone = await openPhone(assessor.user);
    if (!(await phone.findAsset(target.assetId))) {
      const { errorCode } = phone.session.syncEngine.store.getState();
      throw new Error(`The first download failed with ${errorCode}`);
    }
    return phone;
  })
  /** Saves an assessment of `asset` under `event` on `phone`. */
  .extend('saveAssessment', ({ phone, target }) => {
    return (answers: AssessmentAnswers = {}) =>
      phone.saveAssessment({ ...target, ...answers });
  });
