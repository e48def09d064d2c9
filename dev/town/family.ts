export async function seedFamily(): Promise<void> {}
