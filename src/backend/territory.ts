import {
  getTerritoryDate,
  type CalendarDate,
  type Territory,
} from '@standfast/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { Dependencies } from './dependencies';

dayjs.extend(utc);
dayjs.extend(timezone);

export function getTerritory({ config, clock }: Dependencies): Territory {
  const { territory } = config;
  return {
    ...territory,
    utcOffsetMinutes: dayjs(clock.now()).tz(territory.timeZone).utcOffset(),
  };
}

export function getToday(dependencies: Dependencies): CalendarDate {
  return getTerritoryDate(
    dependencies.clock.now(),
    getTerritory(dependencies).utcOffsetMinutes,
  );
}
