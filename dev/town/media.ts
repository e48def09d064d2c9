export async function seedMedia(): Promise<void> {}
