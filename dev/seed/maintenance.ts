export async function seedMaintenance(
  ..._parameters: unknown[]
): Promise<void> {}
