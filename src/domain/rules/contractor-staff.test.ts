import { describe, expect, it } from 'vitest';
import type { User } from '../contracts/user';
import { hasActiveLead } from './contractor-staff';

const LEAD = {
  role: 'contractorLead',
  contractorId: 'firm-a',
  active: true,
  hasJoined: true,
} as User;

describe('hasActiveLead', () => {
  it('is true for a lead who is active and has joined', () => {
    expect(hasActiveLead('firm-a', [LEAD])).toBe(true);
  });

  it.for<Partial<User>>([
    { active: false },
    { hasJoined: false },
    { role: 'tradeStaff' },
    { contractorId: 'firm-b' },
  ])('does not count a user with %j', overrides => {
    expect(hasActiveLead('firm-a', [{ ...LEAD, ...overrides }])).toBe(false);
  });
});
