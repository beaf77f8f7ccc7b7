import { expect } from 'vitest';
import { it } from '../../../tests/support/fixtures/api-fixtures';

it.for([
  '/users?cursor',
  '/contractors?cursor',
  '/events?cursor',
  '/assets?cursor',
  '/tasks?cursor',
  '/maintenance-schedules?cursor',
  '/lessons?cursor',
  '/lessons?eventId',
  '/sync/changes?since',
  '/photos/:id?size',
  '/exports/assets.csv?category',
  '/events/:id/exports/assessments.csv?rating',
  '/events/:id/exports/tasks.csv?status',
])(
  'GET %s returns 400 naming the parameter for each invalid value',
  async (route, { coordinator, event }) => {
    const url = route.replace(':id', event.id);
    const [, name] = route.split('?');

    for (const value of [
      '42',
      '%00',
      '%ED%A0%BD',
      'a'.repeat(1000),
      `a&${name}=b`,
    ]) {
      const { body } = await coordinator.get(`${url}=${value}`).expect(400);

      expect(body.error.message).toContain(name);
    }
  },
);
