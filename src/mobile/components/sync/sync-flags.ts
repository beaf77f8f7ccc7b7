import type { TFunction } from 'i18next';
import type { QueueItemStatus } from '../../database/queue-item';
import type { PillProps } from '../Pill';

interface SyncFlag extends Required<PillProps> {
  explanation: string;
}

const FLAG_STYLES = {
  pending: { tone: 'grey', icon: 'clock-outline' },
  failed: { tone: 'red', icon: 'cloud-alert-outline' },
  timeUncertain: { tone: 'violet', icon: 'clock-alert-outline' },
  arrivedAfterClosing: { tone: 'violet', icon: 'calendar-clock-outline' },
} as const;

/** What a reader should know about how a record reached the server. */
export function getSyncFlags(
  t: TFunction,
  record: {
    syncStatus: QueueItemStatus;
    isTimeUncertain: boolean;
    arrivedAfterClosing?: boolean;
  },
): SyncFlag[] {
  const flagNames: (keyof typeof FLAG_STYLES)[] = [];
  if (record.syncStatus === 'pending' || record.syncStatus === 'failed') {
    flagNames.push(record.syncStatus);
  }
  if (record.isTimeUncertain) {
    flagNames.push('timeUncertain');
  }
  if (record.arrivedAfterClosing) {
    flagNames.push('arrivedAfterClosing');
  }
  return flagNames.map(name => ({
    ...FLAG_STYLES[name],
    label: t(`sync.flags.${name}.label`),
    explanation: t(`sync.flags.${name}.explanation`),
  }));
}
