import { randomUUID } from 'node:crypto';
import { lessonSchema, type Lesson } from '@standfast/domain';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import {
  createSignedInClient,
  pullChangePage,
} from '../../../tests/support/api/requests';
import { it as apiIt } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertEvent,
  insertTask,
} from '../../../tests/support/records/core-records';

const LESSON_FIELDS = {
  category: 'Supplies',
  text: 'Hold 200 tarpaulins in store.',
};

const it = apiIt
  .extend('postLesson', ({ coordinator, event }) => {
    return (fields: Record<string, unknown> = {}, client = coordinator) =>
      client.post('/lessons').send({
        id: randomUUID(),
        eventId: event.id,
        ...LESSON_FIELDS,
        ...fields,
      });
  })
  .extend('lesson', async ({ postLesson }): Promise<Lesson> => {
    const response = await postLesson().expect(201);
    return response.body;
  })
  .extend('otherCoordinator', ({ server }) =>
    createSignedInClient(server, { role: 'coordinator' }),
  );

describe('POST /lessons', () => {
  it('stores a lesson with the caller as its author', async ({
    coordinator,
    event,
    postLesson,
  }) => {
    const response = await postLesson({ authorId: randomUUID() });

    expect(response.status).toBe(201);
    expect(lessonSchema.strict().parse(response.body)).toMatchObject({
      ...LESSON_FIELDS,
      eventId: event.id,
      authorId: coordinator.user.id,
    });
  });

  it('accepts a lesson for a closed event', async ({
    coordinator,
    event,
    postLesson,
  }) => {
    await coordinator.post(`/events/${event.id}/close`).expect(200);

    expect((await postLesson()).status).toBe(201);
  });

  it('returns 200 and the stored lesson for a repeated id', async ({
    lesson,
    postLesson,
  }) => {
    const repeat = await postLesson({ id: lesson.id, text: 'Changed' });

    expect(repeat.status).toBe(200);
    expect(repeat.body).toEqual(lesson);
  });

  it('returns 404 for an unknown event', async ({ postLesson }) => {
    const response = await postLesson({ eventId: randomUUID() });

    expectError(response, 404, 'not_found', ['eventId']);
  });

  it.for([
    ['category', 'is blank', '  '],
    ['category', 'has 41 characters', 'a'.repeat(41)],
    ['text', 'is missing', undefined],
    ['text', 'has 5001 characters', 'a'.repeat(5001)],
    ['text', 'contains NUL', 'a\0'],
  ] as const)(
    'returns 400 when %s %s',
    async ([fieldName, , value], { postLesson }) => {
      const response = await postLesson({ [fieldName]: value });

      expectError(response, 400, 'invalid_input', [fieldName]);
    },
  );
});

describe('GET /lessons', () => {
  it('lists the lessons of every event', async ({
    database,
    coordinator,
    lesson,
    postLesson,
  }) => {
    const other = await postLesson({
      eventId: (await insertEvent(database)).id,
    });

    const response = await coordinator.get('/lessons');

    expect(new Set(response.body.items)).toEqual(new Set([lesson, other.body]));
  });

  it('filters by eventId', async ({
    database,
    coordinator,
    lesson,
    postLesson,
  }) => {
    await postLesson({ eventId: (await insertEvent(database)).id }).expect(201);

    const response = await coordinator
      .get('/lessons')
      .query({ eventId: lesson.eventId });

    expect(response.body).toEqual({ items: [lesson], nextCursor: null });
  });
});

describe('GET /lessons/:id', () => {
  it('returns the lesson', async ({ coordinator, lesson }) => {
    const response = await coordinator.get(`/lessons/${lesson.id}`);

    expect(response.body).toEqual(lesson);
  });
});

describe('PATCH /lessons/:id', () => {
  it('changes the text, and keeps the author and event', async ({
    lesson,
    otherCoordinator,
  }) => {
    const response = await otherCoordinator
      .patch(`/lessons/${lesson.id}`)
      .send({ text: 'Hold 300.', eventId: randomUUID() });

    expect(response.body).toEqual({
      ...lesson,
      text: 'Hold 300.',
      changeSequence: expect.any(Number),
    });
  });

  it('returns the unchanged lesson for an empty patch', async ({
    coordinator,
    lesson,
  }) => {
    const response = await coordinator.patch(`/lessons/${lesson.id}`).send({});

    expect(response.body).toEqual(lesson);
  });

  it('returns 400 for blank text', async ({ coordinator, lesson }) => {
    const response = await coordinator
      .patch(`/lessons/${lesson.id}`)
      .send({ text: ' ' });

    expectError(response, 400, 'invalid_input', ['text']);
  });
});

describe('a contractor user', () => {
  it("receives the event's task but not its lesson in the change feed", async ({
    database,
    contractorLead,
    lesson,
  }) => {
    const task = await insertTask(database, {
      eventId: lesson.eventId,
      status: 'allocated',
      contractorId: contractorLead.user.contractorId,
    });

    const { changes } = await pullChangePage(contractorLead);

    expect(changes).toMatchObject({ tasks: [{ id: task.id }], lessons: [] });
  });
});
