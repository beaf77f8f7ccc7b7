import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createJpeg } from '../../../tests/support/images';

it.for(['hazards', 'elements', 'recommendedActions'])(
  "reads an assessment's null %s as an empty list",
  async (fieldName, { postAssessment }) => {
    const { body } = await postAssessment({ [fieldName]: null }).expect(201);

    expect(body[fieldName]).toEqual([]);
  },
);

it("reads a firm's null trades and contactPhone as empty", async ({
  coordinator,
}) => {
  const { body } = await coordinator.post('/contractors').send({
    id: randomUUID(),
    name: 'Harbour Glass',
    trades: null,
    contactPhone: null,
  });

  expect(body).toMatchObject({ trades: [], contactPhone: '' });
});

it("reads a photo's empty lat and lng as null", async ({ uploadPhoto }) => {
  const { body } = await uploadPhoto(await createJpeg(), { lat: '', lng: '' });

  expect(body).toMatchObject({ lat: null, lng: null });
});

it('reads an empty cursor as the first page', async ({
  coordinator,
  asset,
}) => {
  const { body } = await coordinator.get('/assets?cursor=');

  expect(body.items).toMatchObject([{ id: asset.id }]);
});
