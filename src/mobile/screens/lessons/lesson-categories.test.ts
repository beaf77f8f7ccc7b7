import type { Lesson } from '@standfast/domain';
import { groupLessonsByCategory } from './lesson-categories';

function createLesson(category: string, index: number): Lesson {
  return {
    id: `lesson-${index}`,
    changeSequence: index,
    eventId: 'event',
    authorId: 'author',
    category,
    text: 'Hold 200 tarpaulins in store.',
    createdAt: '2025-03-02T00:00:00.000Z',
  };
}

describe('groupLessonsByCategory', () => {
  it('groups categories that differ in letter case under the first spelling', () => {
    const lessons = ['Supplies', 'supplies', 'SUPPLIES'].map(createLesson);

    expect(groupLessonsByCategory(lessons)).toEqual([
      { category: 'Supplies', lessons },
    ]);
  });

  it('sorts the groups regardless of letter case', () => {
    const lessons = ['Supplies', 'mould', 'Access'].map(createLesson);

    const groups = groupLessonsByCategory(lessons);

    expect(groups.map(group => group.category)).toEqual([
      'Access',
      'mould',
      'Supplies',
    ]);
  });
});
