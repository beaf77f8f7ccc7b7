import { randomUUID } from 'node:crypto';
import { eventSchema } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { insertEvent } from '../../../tests/support/records/core-records';

const EVENT_BODY = {
  id: randomUUID(),
  name: 'Flood March',
  type: 'flood',
  startDate: '2026-03-01',
  areaName: 'Katherine',
  areaCircle: { lat: -14.465, lng: 132.264, radiusKm: 40 },
};

describe('POST /events', () => {
  it('stores an active event with the caller as its author', async ({
    admin,
  }) => {
    const response = await admin
      .post('/events')
      .send({ ...EVENT_BODY, createdBy: randomUUID() });

    expect(response.status).toBe(201);
    expect(eventSchema.strict().parse(response.body)).toMatchObject({
      ...EVENT_BODY,
      status: 'active',
      endDate: null,
      createdBy: admin.user.id,
    });
  });

  it('returns 200 and the stored event for a repeated id', async ({
    admin,
  }) => {
    const first = await admin.post('/events').send(EVENT_BODY);

    const repeat = await admin
      .post('/events')
      .send({ ...EVENT_BODY, name: 'Renamed' });

    expect(repeat.status).toBe(200);
    expect(repeat.body).toEqual(first.body);
  });

  it.for([
    ['name', { name: '  ' }],
    ['name', { name: 'Flood\0' }],
    ['type', { type: 'meteor' }],
    ['startDate', { startDate: '2026-02-30' }],
    ['areaCircle.radiusKm', { areaCircle: { lat: 0, lng: 0, radiusKm: 0 } }],
  ] as const)(
    'returns 400 naming %s for %j',
    async ([fieldName, fields], { admin }) => {
      const response = await admin
        .post('/events')
        .send({ ...EVENT_BODY, ...fields });

      expectError(response, 400, 'invalid_input', [fieldName]);
    },
  );
});

describe('GET /events', () => {
  it('lists the events', async ({ assessor, event }) => {
    const response = await assessor.get('/events');

    expect(response.body).toEqual({ items: [event], nextCursor: null });
  });

  it('returns one event by id', async ({ assessor, event }) => {
    const response = await assessor.get(`/events/${event.id}`);

    expect(response.body).toEqual(event);
  });
});

describe('PATCH /events/:id', () => {
  it('changes only the given fields', async ({ admin, event }) => {
    const patch = { name: 'Cyclone Tracy', areaCircle: EVENT_BODY.areaCircle };

    const response = await admin.patch(`/events/${event.id}`).send(patch);

    expect(response.body).toEqual({
      ...event,
      ...patch,
      changeSequence: expect.any(Number),
    });
  });

  it('changes nothing for an empty patch', async ({ admin, event }) => {
    const response = await admin.patch(`/events/${event.id}`).send({});

    expect(response.body).toEqual(event);
  });

  it('returns 400 for an empty name', async ({ admin, event }) => {
    const response = await admin
      .patch(`/events/${event.id}`)
      .send({ name: '' });

    expectError(response, 400, 'invalid_input', ['name']);
  });

  it('returns 422 for a startDate after the endDate', async ({
    admin,
    event,
  }) => {
    await admin.post(`/events/${event.id}/close`);

    const response = await admin
      .patch(`/events/${event.id}`)
      .send({ startDate: '2999-01-01' });

    expectError(response, 422, 'start_after_end', ['startDate']);
  });
});

describe('POST /events/:id/close', () => {
  it("sets endDate to the territory's date", async ({
    server,
    admin,
    event,
  }) => {
    server.clock.setTime('2025-03-10T15:00:00.000Z');

    const response = await admin.post(`/events/${event.id}/close`);

    expect(response.body).toMatchObject({
      status: 'closed',
      closedAt: '2025-03-10T15:00:00.000Z',
      endDate: '2025-03-11',
    });
  });

  it('keeps the first closedAt on a repeat', async ({
    server,
    admin,
    event,
  }) => {
    const first = await admin.post(`/events/${event.id}/close`).expect(200);
    server.clock.advanceTime(60_000);

    const repeat = await admin.post(`/events/${event.id}/close`);

    expect(repeat.body).toEqual(first.body);
  });

  it('ends an event that has not started on its startDate', async ({
    database,
    admin,
  }) => {
    const event = await insertEvent(database, { startDate: '2999-01-01' });

    const response = await admin.post(`/events/${event.id}/close`);

    expect(response.body.endDate).toBe('2999-01-01');
  });
});

describe('POST /events/:id/reopen', () => {
  it('clears endDate and closedAt', async ({ coordinator, event }) => {
    await coordinator.post(`/events/${event.id}/close`).expect(200);

    const response = await coordinator.post(`/events/${event.id}/reopen`);

    expect(response.body).toMatchObject({
      status: 'active',
      closedAt: null,
      endDate: null,
    });
  });
});
