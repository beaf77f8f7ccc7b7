import type { ContractorFields, ProfileFields } from '@standfast/domain';

/** Identifies one of the seeded firms that receive tasks. */
export type Trade =
  'roofing' | 'building' | 'electrical' | 'plumbing' | 'civil';

export interface UserProfile extends ProfileFields {
  /** Omitted for a user who has joined and is active. */
  state?: 'invited' | 'disabled';
}

export interface ContractorProfile extends ContractorFields {
  lead: UserProfile;
  staff: UserProfile[];
}

export const OTHER_ROOFERS: UserProfile[] = [
  { displayName: 'Jess Kelly', phone: '0491 571 491' },
  { displayName: 'Ben Castillo', phone: '0491 571 804', state: 'invited' },
];

export const CONTRACTOR_PROFILES = {
  building: {
    name: 'Arafura Builders',
    trades: ['Building', 'Demolition', 'Asbestos removal'],
    contactPhone: '08 5550 0177',
    lead: { displayName: 'Maria Kostas', phone: '0491 572 549' },
    staff: [
      { displayName: 'Jarrod Hill', phone: '0491 572 665' },
      { displayName: 'Tui Parata', phone: '0491 572 983' },
    ],
  },
  electrical: {
    name: 'Saltwater Electrical',
    trades: ['Electrical', 'Line work'],
    contactPhone: '08 5550 0123',
    lead: { displayName: 'Owen Price', phone: '0491 573 770' },
    staff: [{ displayName: 'Anh Pham', phone: '0491 573 087' }],
  },
  plumbing: {
    name: 'Monsoon Plumbing',
    trades: ['Plumbing', 'Gas fitting'],
    contactPhone: '08 5550 0168',
    lead: { displayName: 'Kate Doyle', phone: '0491 574 118' },
    staff: [{ displayName: 'Ravi Singh', phone: '0491 574 632' }],
  },
  civil: {
    name: 'Ironwood Civil',
    trades: ['Roads', 'Bridges', 'Tree removal'],
    contactPhone: '08 5550 0191',
    lead: { displayName: 'Darren Cole', phone: '0491 575 254' },
    staff: [
      { displayName: 'Leah Roberts', phone: '0491 575 789' },
      { displayName: 'Joao Soares', phone: '0491 576 398' },
    ],
  },
  trees: {
    name: 'Paperbark Tree Services',
    trades: ['Tree removal'],
    contactPhone: '08 5550 0115',
    lead: {
      displayName: 'Greg Mills',
      phone: '0491 576 801',
      state: 'disabled',
    },
    staff: [{ displayName: 'Nina Berg', phone: '0491 577 426' }],
  },
} satisfies Record<string, ContractorProfile>;
