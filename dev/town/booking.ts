export async function seedBooking(): Promise<void> {}
