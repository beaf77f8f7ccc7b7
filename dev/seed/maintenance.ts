import { randomUUID } from 'node:crypto';
import { addDays, type Asset } from '@standfast/domain';
import { processDailyJobs } from '../../src/backend/jobs/daily-jobs';
import { createSchedule } from '../../src/backend/services/maintenance-schedule.service';
import type { Trade } from './catalogues/contractor-profiles';
import type { ContractorUsers } from './contractors';
import { getDependenciesAt, type SeedContext } from './seed-context';

type SchedulePlan = [
  title: string,
  assetName: string,
  intervalMonths: number,
  daysUntilDue: number,
  trade: Trade | null,
];

const PAUSED_PLAN: SchedulePlan = [
  'Repaint exterior walls',
  'Tiwi Primary School',
  60,
  40,
  'building',
];

/** The first three are due soon enough for the daily job to create their tasks. */
const SCHEDULE_PLANS: SchedulePlan[] = [
  ['Test standby generator', 'Karama Health Clinic', 1, 3, 'electrical'],
  ['Clear gutters and downpipes', 'Malak Primary School', 3, 9, 'roofing'],
  ['Service fire extinguishers', 'Parap Emergency Shelter', 6, 12, null],
  ['Test emergency lighting', 'Marrara Emergency Shelter', 6, 18, 'electrical'],
  ['Test backflow valves', 'Katherine Health Clinic', 12, 26, 'plumbing'],
  ['Service air conditioners', 'Karama Health Clinic', 3, 47, 'electrical'],
  ['Inspect for termites', 'Malak Primary School', 12, 75, null],
  ['Clear stormwater drains', 'Rapid Creek Primary School', 6, 110, 'civil'],
  [
    'Inspect roof tie-downs',
    'Nightcliff Emergency Shelter',
    12,
    240,
    'roofing',
  ],
  [
    'Service cyclone shutters',
    'Wurrumiyanga Health Clinic',
    12,
    255,
    'building',
  ],
  ['Pump out septic tank', 'Wadeye Primary School', 24, 420, 'plumbing'],
  PAUSED_PLAN,
];

function getAssetId(assets: Asset[], assetName: string): string {
  const asset = assets.find(({ name }) => name === assetName);
  if (!asset) {
    throw new Error(`No seeded asset has the name "${assetName}"`);
  }
  return asset.id;
}

export async function seedMaintenance(
  context: SeedContext,
  assets: Asset[],
  usersByTrade: Record<Trade, ContractorUsers>,
): Promise<void> {
  const dependencies = getDependenciesAt(context, context.now);
  for (const plan of SCHEDULE_PLANS) {
    const [title, assetName, intervalMonths, daysUntilDue, trade] = plan;
    await createSchedule(dependencies, context.admin, {
      id: randomUUID(),
      assetId: getAssetId(assets, assetName),
      title,
      intervalMonths,
      nextDue: addDays(context.today, daysUntilDue),
      contractorId: trade && usersByTrade[trade].lead.contractorId,
      active: plan !== PAUSED_PLAN,
    });
  }
  await processDailyJobs(dependencies);
}
