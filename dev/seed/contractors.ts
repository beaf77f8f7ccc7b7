import type { Role, User } from '@standfast/domain';
import { createContractor } from '../../src/backend/services/contractor.service';
import { acceptInvite } from '../../src/backend/services/invite.service';
import { editUser } from '../../src/backend/services/user-edit.service';
import { createUser } from '../../src/backend/services/user.service';
import { LOOPBACK_HOST } from '../addresses';
import { TEST_LOGIN_PASSWORD } from '../test-logins';
import {
  CONTRACTOR_PROFILES,
  OTHER_ROOFERS,
  type ContractorProfile,
  type Trade,
  type UserProfile,
} from './catalogues/contractor-profiles';
import type { SeedContext } from './seed-context';

/** The users of one firm who can sign in. */
export interface ContractorUsers {
  lead: User;
  staff: User[];
}

async function addUser(
  { dependencies, admin, random }: SeedContext,
  contractorId: string | null,
  role: Role,
  { state, ...profile }: UserProfile,
): Promise<User> {
  const { record } = await createUser(dependencies, admin, {
    ...profile,
    id: random.string.uuid(),
    email: `${profile.displayName.toLowerCase().replace(' ', '.')}@example.org`,
    role,
    contractorId,
  });
  if (state === 'invited') {
    return record.user;
  }
  const { user } = await acceptInvite(dependencies, LOOPBACK_HOST, {
    token: new URL(record.inviteUrl).hash.slice(1),
    password: TEST_LOGIN_PASSWORD,
  });
  return state === 'disabled'
    ? editUser(dependencies, admin, user.id, { active: false })
    : user;
}

async function addStaff(
  context: SeedContext,
  { contractorId }: User,
  profiles: UserProfile[],
): Promise<User[]> {
  const users = await Promise.all(
    profiles.map(profile =>
      addUser(context, contractorId, 'tradeStaff', profile),
    ),
  );
  return users.filter(user => user.active && user.hasJoined);
}

async function addContractor(
  context: SeedContext,
  { lead, staff, ...fields }: ContractorProfile,
): Promise<ContractorUsers> {
  const { dependencies, admin, random } = context;
  const { record } = await createContractor(dependencies, admin, {
    ...fields,
    id: random.string.uuid(),
  });
  const leadUser = await addUser(context, record.id, 'contractorLead', lead);
  return { lead: leadUser, staff: await addStaff(context, leadUser, staff) };
}

/** The roofing firm is that of the test logins. */
export async function seedContractors(
  context: SeedContext,
  { contractorLead, tradeStaff }: Record<Role, User>,
): Promise<Record<Trade, ContractorUsers>> {
  await addContractor(context, CONTRACTOR_PROFILES.trees);
  const otherRoofers = await addStaff(context, contractorLead, OTHER_ROOFERS);
  return {
    roofing: { lead: contractorLead, staff: [tradeStaff, ...otherRoofers] },
    building: await addContractor(context, CONTRACTOR_PROFILES.building),
    electrical: await addContractor(context, CONTRACTOR_PROFILES.electrical),
    plumbing: await addContractor(context, CONTRACTOR_PROFILES.plumbing),
    civil: await addContractor(context, CONTRACTOR_PROFILES.civil),
  };
}
