import { parseArgs } from 'node:util';
import {
  createRequiredTextSchema,
  emailSchema,
  MAX_NAME_LENGTH,
} from '@standfast/domain';
import { z } from 'zod';
import { formatInviteUrl, inviteAdmin } from '../services/invite.service';
import { runDatabaseCommand } from './database-command';

const USAGE = 'Usage: npm run create-admin -- --email EMAIL --name NAME';

const optionsSchema = z.object({
  email: emailSchema,
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

await runDatabaseCommand(async (database, config) => {
  const { email, name } = parseOptions();
  const { code, expiresAt } = await inviteAdmin(
    database,
    { email, displayName: name },
    new Date(),
  );
  console.log(`Invite code for ${email}: ${code} (expires ${expiresAt})`);
  // Scripts read the URL from the last line.
  console.log(formatInviteUrl(config.publicUrl, code));
});
