import type { Role } from '@standfast/domain';

export interface TestLogin {
  displayName: string;
  email: string;
  /** From the mobile numbers that the ACMA reserves for fiction. */
  phone: string;
}

/** The password of every account in a development database. */
export const TEST_LOGIN_PASSWORD = 'standfast-dev';

export const TEST_LOGINS: Record<Role, TestLogin> = {
  admin: {
    displayName: 'Alex Morgan',
    email: 'alex.morgan@example.org',
    phone: '0491 570 006',
  },
  coordinator: {
    displayName: 'Dana Reid',
    email: 'dana.reid@example.org',
    phone: '0491 570 110',
  },
  assessor: {
    displayName: 'Priya Nair',
    email: 'priya.nair@example.org',
    phone: '0491 570 156',
  },
  contractorLead: {
    displayName: 'Lee Tran',
    email: 'lee.tran@example.org',
    phone: '0491 570 157',
  },
  tradeStaff: {
    displayName: 'Sam Okafor',
    email: 'sam.okafor@example.org',
    phone: '0491 570 158',
  },
};
