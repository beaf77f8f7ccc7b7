import type { IconName } from '../config/icons';
import type { TabParams } from './routes';

export const TAB_ICONS: Record<
  keyof TabParams,
  { selected: IconName; unselected: IconName }
> = {
  Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Assets: {
    selected: 'office-building',
    unselected: 'office-building-outline',
  },
  Tasks: { selected: 'clipboard-check', unselected: 'clipboard-check-outline' },
  Profile: { selected: 'account-circle', unselected: 'account-circle-outline' },
};
