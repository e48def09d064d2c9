export async function seedDiscover(): Promise<void> {}
