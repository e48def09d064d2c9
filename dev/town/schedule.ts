export async function seedSchedule(): Promise<void> {}
