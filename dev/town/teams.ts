export async function seedTeams(): Promise<void> {}
