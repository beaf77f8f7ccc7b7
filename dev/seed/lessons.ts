export async function seedLessons(..._parameters: unknown[]): Promise<void> {}
