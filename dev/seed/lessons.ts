import {
  addDays,
  type DisasterEvent,
  type LessonFields,
} from '@standfast/domain';
import { createLesson } from '../../src/backend/services/lesson.service';
import {
  getDependenciesAt,
  getTimestamp,
  type SeedContext,
} from './seed-context';

const REVIEW_START_HOUR = 14;
const HOURS_PER_LESSON = 0.25;

const CYCLONE_LESSONS: LessonFields[] = [
  {
    category: 'Communications',
    text: 'Mobile coverage was down in the northern suburbs for two days. Have every assessor sync at the depot before they leave, and again at midday.',
  },
  {
    category: 'Supplies',
    text: 'Darwin ran out of heavy tarpaulins on day two. Hold 200 in the government store from the start of the wet season.',
  },
  {
    category: 'Contractors',
    text: 'Roofers declined urgent work because their crews were already on private jobs. Agree standby crews when the cyclone watch is issued.',
  },
  {
    category: 'Communications',
    text: 'Reading asset codes over the radio was quicker than names, and avoided mix-ups between schools and their preschools.',
  },
];

const FLOOD_LESSONS: LessonFields[] = [
  {
    category: 'Access',
    text: 'The highway was cut for three days. Base one assessment team on each side of the river before it peaks.',
  },
  {
    category: 'Safety',
    text: 'Two switchboards were live under floodwater. Confirm isolation with the power authority before anyone goes in.',
  },
  {
    category: 'Mould',
    text: 'Mould appeared in wall linings a fortnight after the water fell. Book a second visit for every building flooded above floor level.',
  },
];

const STORM_LESSONS: LessonFields[] = [
  {
    category: 'Assessments',
    text: 'Checking schools first let all of them open on time. Keep that order for storms in term time.',
  },
];

/** The review is on the event's closing day, or yesterday for an active event. */
async function recordLessons(
  context: SeedContext,
  event: DisasterEvent,
  lessons: LessonFields[],
): Promise<void> {
  const reviewDate = event.endDate ?? addDays(context.today, -1);
  for (const [index, fields] of lessons.entries()) {
    const hour = REVIEW_START_HOUR + index * HOURS_PER_LESSON;
    await createLesson(
      getDependenciesAt(context, getTimestamp(context, reviewDate, hour)),
      context.coordinator,
      { ...fields, id: context.random.string.uuid(), eventId: event.id },
    );
  }
}

export async function seedLessons(
  context: SeedContext,
  events: Record<'cyclone' | 'flood' | 'storm', DisasterEvent>,
): Promise<void> {
  await recordLessons(context, events.flood, FLOOD_LESSONS);
  await recordLessons(context, events.storm, STORM_LESSONS);
  await recordLessons(context, events.cyclone, CYCLONE_LESSONS);
}
