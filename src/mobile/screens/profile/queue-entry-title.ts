import type { TFunction } from 'i18next';
import type { QueueEntry } from '../../services/sync/queue-entries';

export function getEntryTitle(t: TFunction, entry: QueueEntry): string {
  switch (entry.kind) {
    case 'assessment':
      return t(`assessment.types.${entry.payload.type}.label`);
    case 'transition':
      return t('queue.transition', {
        status: t(`taskStatuses.${entry.payload.toStatus}`),
      });
    case 'assignment':
      return t('queue.assignment');
    case 'taskUpdate':
      return t(`queue.${entry.payload.kind}`);
    case 'photo':
      return t('photos.numbered', {
        number: entry.photoIds.indexOf(entry.id) + 1,
        total: entry.photoIds.length,
      });
  }
}
