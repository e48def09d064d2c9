export async function seedPrograms(): Promise<void> {}
