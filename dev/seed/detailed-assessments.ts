export async function seedDetailedAssessments(
  ..._parameters: unknown[]
): Promise<void> {}
