export async function seedMoney(): Promise<void> {}
