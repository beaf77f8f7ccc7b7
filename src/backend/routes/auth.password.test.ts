import { describe } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  postLogin,
  type SignedInClient,
} from '../../../tests/support/api/requests';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { TEST_PASSWORD } from '../../../tests/support/records/core-records';

const NEW_PASSWORD = 'new-test-password';

function postPasswordChange(
  client: SignedInClient,
  currentPassword = TEST_PASSWORD,
) {
  return client
    .post('/auth/password')
    .send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('POST /auth/password', () => {
  it('replaces the password', async ({ server, assessor }) => {
    await postPasswordChange(assessor).expect(200);

    await postLogin(server, assessor.user.email, NEW_PASSWORD).expect(200);
    await postLogin(server, assessor.user.email, TEST_PASSWORD).expect(401);
  });

  it("revokes only the user's other sign-ins", async ({
    server,
    assessor,
    anonymous,
  }) => {
    const { body: otherSignIn } = await postLogin(server, assessor.user.email);

    await postPasswordChange(assessor);

    await anonymous
      .post('/auth/refresh')
      .send({ refreshToken: otherSignIn.refreshToken })
      .expect(401);
    await assessor.get('/events').expect(200);
  });

  it('returns 422 for a wrong current password', async ({ assessor }) => {
    const response = await postPasswordChange(assessor, 'wrong-password');

    expectError(response, 422, 'wrong_password', ['currentPassword']);
  });

  it('returns 429 after 10 wrong passwords', async ({ assessor }) => {
    await Promise.all(
      Array.from({ length: 10 }, () =>
        postPasswordChange(assessor, 'wrong-password'),
      ),
    );

    expectError(await postPasswordChange(assessor), 429, 'too_many_attempts');
  });
});
