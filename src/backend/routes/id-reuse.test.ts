import { expect } from 'vitest';
import {
  createSignedInClient,
  pullChangePage,
} from '../../../tests/support/api/requests';
import { sendWriteRequest } from '../../../tests/support/api/write-requests';
import { WRITE_ROUTES } from '../../../tests/support/api/write-routes';
import { it } from '../../../tests/support/fixtures/api-fixtures';

const ROUTES_WITHOUT_ID = /^PATCH|auth|device-tokens|notifications|void/;
const ID_PATTERN = /"id":"[^"]+"/;

it.for(WRITE_ROUTES.filter(([route]) => !ROUTES_WITHOUT_ID.test(route)))(
  '%s with the id of another %s reveals and changes nothing',
  async ([route, role, createRequest], { server, database, coordinator }) => {
    const author = await createSignedInClient(server, { role });
    const original = await createRequest(database, author);
    expect((await sendWriteRequest(author, route, original)).ok).toBe(true);
    const otherUser = await createSignedInClient(server, { role });
    const { recordId, body } = await createRequest(database, otherUser);
    const [originalId = ''] =
      ID_PATTERN.exec(JSON.stringify(original.body)) ?? [];
    const { changes: expectedRecords } = await pullChangePage(coordinator);

    const response = await sendWriteRequest(otherUser, route, {
      recordId,
      body: JSON.stringify(body).replace(ID_PATTERN, originalId),
    });

    expect(response.status).toBe(422);
    expect(response.body).toEqual({
      error: {
        code: 'id_in_use',
        message: 'id: is already in use',
        fields: { id: 'is already in use' },
      },
    });
    expect((await pullChangePage(coordinator)).changes).toEqual(
      expectedRecords,
    );
  },
);
