import type { Lesson } from '@standfast/domain';

export function isSameCategory(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

/** Keeps the first spelling of each category. */
export function listDistinctCategories(categories: string[]): string[] {
  return categories.filter(
    (category, index) =>
      categories.findIndex(other => isSameCategory(other, category)) === index,
  );
}

/** In alphabetical order of category. Each group keeps the order of `lessons`. */
export function groupLessonsByCategory(
  lessons: Lesson[],
): { category: string; lessons: Lesson[] }[] {
  return listDistinctCategories(lessons.map(lesson => lesson.category))
    .sort((first, second) => first.localeCompare(second, 'en-AU'))
    .map(category => ({
      category,
      lessons: lessons.filter(lesson =>
        isSameCategory(lesson.category, category),
      ),
    }));
}
