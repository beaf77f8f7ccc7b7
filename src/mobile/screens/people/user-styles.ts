import type { Role } from '@standfast/domain';
import type { IconName } from '../../config/icons';
import type { Tone } from '../../config/theme';

/** Government roles are blue, and contractor roles violet. */
export const ROLE_STYLES: Record<Role, { icon: IconName; tone: Tone }> = {
  admin: { icon: 'shield-account-outline', tone: 'blue' },
  coordinator: { icon: 'headset', tone: 'blue' },
  assessor: { icon: 'clipboard-search-outline', tone: 'blue' },
  contractorLead: { icon: 'account-hard-hat-outline', tone: 'violet' },
  tradeStaff: { icon: 'hammer-wrench', tone: 'violet' },
};

export const STATUS_STYLES = {
  invited: { icon: 'email-outline', tone: 'blue' },
  disabled: { icon: 'cancel', tone: 'grey' },
} as const;
