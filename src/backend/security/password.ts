import { hash, verify } from '@node-rs/argon2';

/** Argon2id with a random salt, 19 MiB of memory and two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes as long when `passwordHash` is null, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
